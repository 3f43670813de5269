import type { DayLook } from '@pleat/core/plan/looks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../common/Badge.tsx';
import { statusIcons, statusOf } from './lookStatus.ts';

type Props = { look: DayLook };

/** Nothing for a plan that is simply waiting for its day. */
const StatusBadge = ({ look }: Props): ReactElement | null => {
  const { t } = useTranslation('calendar');
  const status = statusOf(look);
  if (status === 'planned') return null;
  return <Badge icon={statusIcons[status]} label={t(`status.${status}`)} style={styles.badge} />;
};

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });

export default StatusBadge;
