import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday.ts';
import { colors } from '../../styles/colors.ts';
import { radius, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import MonthGrid from './MonthGrid.tsx';
import Sheet from './Sheet.tsx';
import Touchable from './Touchable.tsx';

export type DayChoice = { value?: string; min?: string; max?: string; onChange: (day: string) => unknown };

type Props = DayChoice & { title: string; onClose: () => void };

const DateSheet = ({ title, value, min, max, onChange, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();

  const choose = (day: string): void => {
    onClose();
    onChange(day);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid
        sixWeeks
        initialDay={value ?? min ?? today}
        renderDay={(day) => (
          <Touchable
            role="radio"
            aria-checked={day === value}
            aria-label={dayjs(day).format(t(day === today ? 'day.spokenToday' : 'day.spoken'))}
            disabled={day < (min ?? day) || day > (max ?? day)}
            onPress={() => choose(day)}
            style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
          >
            <AppText variant="label">{dayjs(day).date()}</AppText>
          </Touchable>
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  day: { minHeight: touchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  today: { borderWidth: 2, borderColor: colors.accentOutline },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});

export default DateSheet;
