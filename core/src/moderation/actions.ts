import { type ModeratorAction, moderatorActions, type Report } from '../api/reports.ts';

/** The member is shown these, with the moderator's note, until they acknowledge them. */
export const toldActions: readonly ModeratorAction[] = ['hide', 'warn'];

/** What a moderator can do about a report as it stands. A closed report can still be acted on. */
export const actionsFor = ({ targetType, status, hidden, subject }: Report): ModeratorAction[] => {
  const possible: Record<ModeratorAction, boolean> = {
    hide: targetType !== 'user' && !hidden,
    restore: hidden,
    warn: !subject.suspended,
    suspend: !subject.suspended,
    lift: subject.suspended,
    dismiss: status === 'open',
  };
  return moderatorActions.filter((action) => possible[action]);
};
