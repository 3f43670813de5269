import type { DayLook } from '@pleat/core/plan/looks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLookName } from '../../hooks/useLookName.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import LookCover from './LookCover.tsx';
import { useRecord } from '../../hooks/useRecords.ts';

type Props = { look: DayLook; coverWidth: number | `${number}%`; trailing?: ReactNode; children?: ReactNode };

/** A look's cover beside its occasion and name. */
const EntryCard = ({ look, coverWidth, trailing, children }: Props): ReactElement => {
  const { t } = useTranslation('terms');
  const nameOf = useLookName();
  const event = useRecord('tripEvent', look.entry.tripEventId);
  return (
    <View style={styles.card}>
      <View style={{ width: coverWidth }}>
        <LookCover look={look} />
      </View>
      <View style={styles.side}>
        <View style={styles.heading}>
          <View style={styles.words}>
            <AppText variant="chip" tone="secondary">
              {event?.title ?? t(`occasion.${look.entry.occasion}`)}
            </AppText>
            <AppText variant="cardTitle" numberOfLines={3}>
              {nameOf(look)}
            </AppText>
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.lg },
  side: { flex: 1, justifyContent: 'center', gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: 2 },
});

export default EntryCard;
