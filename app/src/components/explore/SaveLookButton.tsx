import type { PublicLook } from '@pleat/core/api/explore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSaveLook } from '../../hooks/useLook.ts';
import { touchTarget } from '../../styles/metrics.ts';
import IconDisc from '../common/IconDisc.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = { look: PublicLook; size?: number };

/** The disc may be small, so that it hides little of a tile. The touch target keeps its size. */
const SaveLookButton = ({ look: { id, name, saved }, size = touchTarget }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const save = useSaveLook();
  return (
    <Touchable
      aria-label={t(saved ? 'look.unsave' : 'look.save', { name })}
      onPress={() => void save(id, !saved)}
      style={styles.target}
    >
      <IconDisc icon={saved ? 'bookmark' : 'bookmark-outline'} fill={saved ? 'accent' : 'page'} size={size} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
});

export default SaveLookButton;
