import type { ProposedDay } from '@pleat/core/plan/proposedWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import Notice from '../common/Notice.tsx';
import HomeWeather from '../weather/HomeWeather.tsx';
import LookRow from './LookRow.tsx';

type Props = {
  day: ProposedDay;
  /** Undefined once there is nothing to approve. */
  ticked: boolean | undefined;
  onTick: () => void;
  onRedo: () => void;
  onSwap: () => void;
  onApprove: () => unknown;
};

const WeekDayCard = ({
  day: { date, occasion, weather, look, shortage = '' },
  ticked,
  onTick,
  onRedo,
  onSwap,
  onApprove,
}: Props): ReactElement => {
  const { t } = useTranslation(['stylist', 'terms']);
  const title = `${useDayLabel()(date)} · ${t(`terms:occasion.${occasion}`)}`;
  const approved = ticked === undefined;
  return (
    <View role="group" aria-label={title} style={styles.day}>
      {look ? (
        <>
          <LookRow title={title} pieceIds={look.pieceIds} ticked={ticked} onTick={onTick} />
          {weather && <HomeWeather date={date} />}
          {look.notes.length > 0 && (
            <AppText variant="caption" tone="accentText">
              {look.notes.join(' ')}
            </AppText>
          )}
          <ButtonRow>
            <Button kind="secondary" label={t('week.redo')} onPress={onRedo} />
            <Button kind="secondary" label={t('week.swap')} onPress={onSwap} />
            <Button
              kind="secondary"
              label={t(approved ? 'week.planned' : 'week.approve')}
              disabled={approved}
              onPress={onApprove}
            />
          </ButtonRow>
        </>
      ) : (
        <>
          <AppText variant="cardTitle">{title}</AppText>
          <Notice inline message={shortage} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  day: { gap: space.sm, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
});

export default WeekDayCard;
