import type { PublicLook } from '@pleat/core/api/explore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Avatar from '../common/Avatar.tsx';

type Props = { look: Pick<PublicLook, 'name' | 'author'> };

const LookCaption = ({ look: { name, author } }: Props): ReactElement => (
  <View style={styles.caption}>
    <Avatar member={author} size={28} />
    <View style={styles.words}>
      <AppText variant="chip" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption" tone="secondary" numberOfLines={1}>
        {author.displayName}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  words: { flex: 1 },
});

export default LookCaption;
