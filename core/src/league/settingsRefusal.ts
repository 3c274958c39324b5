import type { LeagueSettings, SettingName } from '@fcl/core/protocol/leagueSettings';
import { fieldsRefusal, type Refusal } from '@fcl/core/refusal';
import { describeSetting, settingLabel, type SettingNames } from './describeSettings';
import { periodsProblem } from './editPeriods';
import { lockedRefusal, type Progress } from './locks';
import { draftDateProblem } from './newLeague';
import type { Field } from './retentions';
import { differences, isSame, namesIn } from './settings';
import { poolShortfall, poolSize, type Squads } from './sizes';
import { squadsProblem } from './squadsProblem';

interface SettingFacts extends Progress {
  teams: readonly { id: string; name: string; faabSpent?: number }[];
  realTeams: Squads;
  /** A screen that has not loaded them leaves squads for the server to judge. */
  players?: Field['players'];
}

type Check = (next: LeagueSettings, facts: SettingFacts, current: LeagueSettings) => string | null;

const possibleSquads: Check = (next, { teams, players }) =>
  players ? squadsProblem(next, { teams, players }) : null;

const enoughPlayers: Check = (next, facts, current) =>
  poolShortfall(next, poolSize(facts.realTeams, next.excludedRealTeamIds)) ??
  possibleSquads(next, facts, current);

/** Each is asked only when its setting changes, so that an old fault never blocks an unrelated save. */
const CHECKS: Partial<Record<SettingName, Check>> = {
  teamCount: (next, facts, current) =>
    next.teamCount < facts.teams.length
      ? `${facts.teams.length} teams have joined. Remove some under Members first.`
      : enoughPlayers(next, facts, current),
  rosterSize: enoughPlayers,
  squadRules: possibleSquads,
  retentions: possibleSquads,
  retentionsUseRtm: possibleSquads,
  rtmCards: possibleSquads,
  draftType: possibleSquads,
  excludedRealTeamIds: (next, facts, current) =>
    next.excludedRealTeamIds.every((id) => facts.realTeams.some((team) => team.id === id))
      ? enoughPlayers(next, facts, current)
      : 'One of those franchises is not in this tournament.',
  draftAt: ({ draftAt, tradeDeadlineAt }, { now }) =>
    draftDateProblem(draftAt, now) ??
    (draftAt < (tradeDeadlineAt ?? Infinity)
      ? null
      : 'Choose a time before the trade deadline, or move that first.'),
  order: ({ order }, { teams }) =>
    !order || isSame([...order].sort(), teams.map((team) => team.id).sort())
      ? null
      : 'The order must hold each team once. A team may just have joined or left: check it and save again.',
  schedule: (next, { now }, current) => periodsProblem(current.schedule.periods, next.schedule.periods, now),
  tradeDeadlineAt({ tradeDeadlineAt, draftAt }, { now, phase }) {
    if (tradeDeadlineAt === null) return null;
    if (tradeDeadlineAt <= now) return 'Choose a time that has not passed.';
    return phase === 'setup' && tradeDeadlineAt <= draftAt ? 'Choose a time after the draft.' : null;
  },
  faabBudget({ faabBudget }, { teams }) {
    const spent = Math.max(...teams.map((team) => team.faabSpent ?? 0));
    return faabBudget < spent ? `A team has already spent ${spent}, so the budget cannot be less.` : null;
  },
};

export function settingsRefusal(
  current: LeagueSettings,
  next: LeagueSettings,
  facts: SettingFacts,
): Refusal | null {
  const changed = namesIn(differences(current, next).to);
  return (
    lockedRefusal(changed, facts) ??
    fieldsRefusal({
      ...Object.fromEntries(changed.map((name) => [name, CHECKS[name]?.(next, facts, current) ?? null])),
      starters:
        next.starters > next.rosterSize
          ? `A roster of ${next.rosterSize} cannot start more than that.`
          : null,
    })
  );
}

/** Refuses to replace a setting that someone else changed after the sender had `seen` it. */
export function overwriteRefusal(
  current: LeagueSettings,
  { replacing, seen }: { replacing: readonly SettingName[]; seen: Partial<LeagueSettings> },
  names: SettingNames,
): Refusal | null {
  const overtaken = replacing.filter((name) => !isSame(seen[name], current[name]));
  if (overtaken.length === 0) return null;
  const wording = { ...names, teamCount: current.teamCount };
  const values = overtaken.map(
    (name) => `${settingLabel(name)}: ${describeSetting(name, current, wording)}.`,
  );
  return {
    code: 'changedElsewhere',
    message: `This was changed elsewhere while you were editing. ${values.join(' ')}`,
  };
}
