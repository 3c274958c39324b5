import { draftPaceSchema } from '@fcl/core/protocol/draftState';
import { RULES } from '@fcl/core/protocol/leagueRules';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import type { SettingName } from '@fcl/core/protocol/leagueSettings';
import type { LockMoment } from '@fcl/core/protocol/rules/declare';
import type { Refusal } from '@fcl/core/refusal';

export type Control = SettingName | 'loyalty';
export type Progress = Pick<LeagueDetail, 'phase' | 'firstCountedMatchAt' | 'now'>;

/** The schedule stays open to the end, but each period locks at its own start. */
const CONTROLS: Record<Control, { locksAt: LockMoment }> = {
  ...RULES,
  name: { locksAt: 'never' },
  order: { locksAt: 'draft' },
  loyalty: { locksAt: 'draft' },
  schedule: { locksAt: 'end' },
};

export const locksAt = (control: Control) => CONTROLS[control].locksAt;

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
  const moment = locksAt(control);
  if (moment === 'never' || phase === 'setup') return null;
  if (phase === 'ended') return REASONS.end;
  if (control in draftPaceSchema.shape && phase === 'drafting')
    return 'The draft is under way: pause it, and change its clocks in the draft room.';
  if (moment === 'draft' || (moment === 'firstMatch' && hasPlayStarted(progress))) return REASONS[moment];
  return null;
}

export function lockedRefusal(controls: readonly Control[], progress: Progress): Refusal | null {
  const [message] = controls.flatMap((control) => lockReason(control, progress) ?? []);
  return message ? { code: 'locked', message } : null;
}
