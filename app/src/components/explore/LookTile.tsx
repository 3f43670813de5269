import type { PublicLook } from '@pleat/core/api/explore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenLook } from '../../hooks/useLook.ts';
import Touchable from '../common/Touchable.tsx';
import FrozenCover from './FrozenCover.tsx';
import LookCaption from './LookCaption.tsx';
import SaveLookButton from './SaveLookButton.tsx';

type Props = { look: PublicLook };

const LookTile = ({ look }: Props): ReactElement => {
  const open = useOpenLook();
  return (
    <View>
      <Touchable role="link" onPress={() => open(look)}>
        <FrozenCover url={look.coverUrl} />
        <LookCaption look={look} />
      </Touchable>
      <View style={styles.corner}>
        <SaveLookButton look={look} size={32} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 0, right: 0 } });

export default LookTile;
