import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWriteSummary } from '../../hooks/useWriteSummary.ts';
import type { QueueEntry } from '../../services/storage/LocalStore.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Picture from '../common/Picture.tsx';

type Props = { entry: QueueEntry };

/** What an edit held. Its text can be selected, so nothing has to be typed twice. */
const UnsavedWrite = ({ entry }: Props): ReactElement => {
  const { action, name, pictureUrl, details } = useWriteSummary(entry);
  return (
    <View style={styles.write}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText variant="cardTitle" selectable>
            {name ?? action}
          </AppText>
          {!!name && (
            <AppText variant="detail" tone="secondary">
              {action}
            </AppText>
          )}
        </View>
        {!!pictureUrl && (
          <View style={styles.picture}>
            <Picture url={pictureUrl} />
          </View>
        )}
      </View>
      {details.map(({ label, value }) => (
        <View key={label} style={styles.detail}>
          <AppText variant="detail" tone="secondary" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="detail" selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  write: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
  picture: { width: 56, height: 56, borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.page },
  detail: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  value: { flex: 2, textAlign: 'right' },
});

export default UnsavedWrite;
