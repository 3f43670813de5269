import type { Look } from '@pleat/core/api/stylist';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import CheckCircle from '../common/CheckCircle.tsx';
import Strip from '../common/Strip.tsx';
import Touchable from '../common/Touchable.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';

type Props = { looks: readonly Look[]; index: number; onChange: (index: number) => void };

const LookChoices = ({ looks, index, onChange }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  return (
    <Strip bleed gap={space.md} role="radiogroup" label={t('outfit.looks')}>
      {looks.map((look, at) => (
        <Touchable
          key={at}
          role="radio"
          aria-checked={at === index}
          aria-label={t('outfit.look', { number: at + 1 })}
          onPress={() => onChange(at)}
        >
          <OutfitCover look={look} style={[styles.cover, at === index && styles.chosen]} />
          {at === index && <CheckCircle checked style={styles.check} />}
        </Touchable>
      ))}
    </Strip>
  );
};

const styles = StyleSheet.create({
  cover: { width: 150, borderWidth: 2, borderColor: colors.clear },
  chosen: { borderColor: colors.accentOutline },
  check: { position: 'absolute', top: space.sm, right: space.sm },
});

export default LookChoices;
