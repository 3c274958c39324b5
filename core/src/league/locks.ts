import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import type { SettingName } from '@fcl/core/protocol/leagueSettings';
import type { Refusal } from '@fcl/core/refusal';

export type Control = SettingName | 'loyalty';
export type Progress = Pick<LeagueDetail, 'phase' | 'firstCountedMatchAt' | 'now'>;
type Moment = 'draft' | 'firstMatch' | 'end' | 'never';

/** The schedule stays open to the end, but each period locks at its own start. */
export const LOCKS_AT: Record<Control, Moment> = {
  name: 'never',
  draftType: 'draft',
  draftAt: 'draft',
  pickSeconds: 'draft',
  teamCount: 'draft',
  order: 'draft',
  rosterSize: 'draft',
  starters: 'draft',
  rtmCards: 'draft',
  rtmStyle: 'draft',
  loyalty: 'draft',
  excludedRealTeamIds: 'draft',
  enabledCategories: 'draft',
  faabBudget: 'firstMatch',
  waiverMode: 'firstMatch',
  tradeReviewHours: 'firstMatch',
  vetoThreshold: 'firstMatch',
  tradeDeadlineAt: 'firstMatch',
  timeZone: 'firstMatch',
  schedule: 'end',
};

const REASONS = {
  draft: 'Locked since the draft started, because every pick depends on it.',
  firstMatch: "Locked since the league's first counted match, so that the season has one set of rules.",
  end: 'Locked, because the league has ended.',
};

export const hasPlayStarted = ({ firstCountedMatchAt, now }: Progress) =>
  firstCountedMatchAt !== null && firstCountedMatchAt <= now;

/** Why a control can no longer be changed; null while it can. */
export function lockReason(control: Control, progress: Progress): string | null {
  const { phase } = progress;
  const moment = LOCKS_AT[control];
  if (moment === 'never' || phase === 'setup') return null;
  if (phase === 'ended') return REASONS.end;
  if (control === 'pickSeconds' && phase === 'drafting')
    return 'The draft is under way: pause it, and change its clocks in the draft room.';
  if (moment === 'draft' || (moment === 'firstMatch' && hasPlayStarted(progress))) return REASONS[moment];
  return null;
}

export function lockedRefusal(controls: readonly Control[], progress: Progress): Refusal | null {
  const [message] = controls.flatMap((control) => lockReason(control, progress) ?? []);
  return message ? { code: 'locked', message } : null;
}
