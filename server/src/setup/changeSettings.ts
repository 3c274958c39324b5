import {
  applyChanges,
  differences,
  fitOrder,
  namesIn,
  settingsOf,
  tidySettings,
} from '@fcl/core/league/settings';
import { overwriteRefusal, settingsRefusal } from '@fcl/core/league/settingsRefusal';
import type { LeagueSettings } from '@fcl/core/protocol/leagueSettings';
import type { Db } from '@fcl/server/db/database';
import { loadNames } from '@fcl/server/leagues/activityFeed';
import { assignSlots, rollOrder } from '@fcl/server/leagues/draftOrder';
import { renameLeague } from '@fcl/server/leagues/formerNames';
import { type League, loadTeams, schedulePlanOf, updateLeague } from '@fcl/server/leagues/league';
import { loadProgress, requireUnlocked } from '@fcl/server/leagues/locks';
import { loadPeriods, savePeriods } from '@fcl/server/leagues/periods';
import { recordRuleActivity } from '@fcl/server/leagues/ruleActivity';
import { bookWaiverRun } from '@fcl/server/market/waiverRuns';
import { enforce } from '@fcl/server/refused';
import { loadPlayers } from '@fcl/server/tournaments/players';
import { loadMatches, loadRealTeams } from '@fcl/server/tournaments/tournament';

type Edit = Record<'changes' | 'seen', Partial<LeagueSettings>>;

async function loadSettings(tx: Db, league: League) {
  const teams = await loadTeams(tx, league.id);
  const periods = await loadPeriods(tx, league.id);
  return { teams, current: settingsOf({ ...league, teams, periods, schedulePlan: schedulePlanOf(league) }) };
}

export async function changeSettings(tx: Db, league: League, edit: Edit, now: number): Promise<void> {
  const { current, teams } = await loadSettings(tx, league);
  const replacing = namesIn(differences(current, tidySettings(edit.changes)).to);
  const seen = fitOrder(tidySettings(edit.seen), teams);
  enforce(overwriteRefusal(current, { replacing, seen }, await loadNames(tx, league)));
  const next = applyChanges(current, edit.changes, {
    matches: await loadMatches(tx, league.tournamentId),
    now,
  });
  const realTeams = await loadRealTeams(tx, league.tournamentId);
  const players = await loadPlayers(tx, league.tournamentId);
  enforce(
    settingsRefusal(current, next, { ...(await loadProgress(tx, league, now)), teams, realTeams, players }),
  );

  const { name, order, schedule, ...rules } = next;
  // The name is typed text and may hold a person's own, so it stays out of the log.
  const { from, to } = differences(current, { ...rules, order, schedule });
  await updateLeague(tx, league.id, { rules: JSON.stringify(rules) });
  if ('order' in to) {
    await assignSlots(tx, order ?? []);
    await updateLeague(tx, league.id, { orderSource: order ? 'arranged' : 'pending' });
  }
  if ('schedule' in to) {
    await savePeriods(tx, league.id, schedule.periods);
    await updateLeague(tx, league.id, { schedulePlan: schedule.plan && JSON.stringify(schedule.plan) });
  }
  await bookWaiverRun(tx, { ...league, rules }, now);

  if (name !== current.name) {
    const formerNameId = await renameLeague(tx, league, name);
    await recordRuleActivity(tx, league.id, now, { kind: 'renamed', formerNameId });
  }
  if (namesIn(to).length > 0)
    await recordRuleActivity(tx, league.id, now, { kind: 'changed', from, to, teamCount: rules.teamCount });
}

/** Replaces `order`, the one that the commissioner last saw. */
export async function rerollOrder(tx: Db, league: League, order: LeagueSettings['order'], now: number) {
  await requireUnlocked(tx, league, 'order', now);
  const { current, teams } = await loadSettings(tx, league);
  const seen = fitOrder({ order }, teams);
  enforce(overwriteRefusal(current, { replacing: ['order'], seen }, await loadNames(tx, league)));
  await rollOrder(tx, league.id, now);
}
