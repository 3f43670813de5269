import { reportReasons, type Report } from '@pleat/core/api/reports';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import { useTranslation } from 'react-i18next';

dayjs.extend(relativeTime);

type ReportWords = {
  reason: (report: Report) => string;
  /** What was reported, and whose it is. */
  target: (report: Report) => string;
  age: (at: string) => string;
};

export const useReportWords = (): ReportWords => {
  const { t } = useTranslation('moderation');
  return {
    reason: ({ reason }) => {
      const offered = reportReasons.find((known) => known === reason);
      return offered ? t(`reasons.${offered}`) : reason;
    },
    target: ({ targetType, subject }) => t(`queue.by.${targetType}`, { name: subject.displayName }),
    // A phone whose clock is slow must not put it in the future.
    age: (at) => dayjs(Math.min(Date.parse(at), Date.now())).fromNow(),
  };
};
