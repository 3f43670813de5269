import type { SharedEvent } from '@pleat/core/api/trips';
import { boardRatio } from '@pleat/core/canvas/board';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Icon from '../common/Icon.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = {
  event: SharedEvent;
  /** Without one, the tile is left empty. */
  cover: ReactNode;
  detail?: string;
  onPress?: () => void;
  trailing?: ReactNode;
};

const EventRow = ({ event, cover, detail, onPress, trailing }: Props): ReactElement => {
  const { t } = useTranslation('terms');
  const content = (
    <>
      <View style={[styles.cover, !cover && styles.empty]}>
        {cover ?? <Icon name={onPress ? 'plus' : 'hanger'} color={colors.secondary} />}
      </View>
      <View style={styles.words}>
        <AppText variant="caption" tone="secondary">
          {t(`occasion.${event.occasion}`)}
        </AppText>
        <AppText variant="cardTitle" numberOfLines={2}>
          {event.title}
        </AppText>
        {!!detail && (
          <AppText variant="detail" tone="secondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.row, styles.main]}>
        {content}
      </Touchable>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: { flex: 1 },
  cover: {
    width: 78,
    aspectRatio: boardRatio,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
  empty: { alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2 },
});

export default EventRow;
