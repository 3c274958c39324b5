import { formatLeagueTime } from '@fcl/core/tournament/leagueTime';
import type { Db } from '@fcl/server/db/database';
import { type Names, wordEntry } from './activity';
import type { League } from './league';

const PAGE_SIZE = 30;

export async function loadNames(db: Db, { id, tournamentId, rules }: League): Promise<Names> {
  const rows = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('leagueId', '=', id)
    .unionAll(db.selectFrom('formerTeams').select(['id', 'name']).where('leagueId', '=', id))
    .unionAll(db.selectFrom('formerNames').select(['id', 'name']).where('leagueId', '=', id))
    .unionAll(db.selectFrom('realTeams').select(['id', 'name']).where('tournamentId', '=', tournamentId))
    .unionAll(db.selectFrom('players').select(['id', 'name']).where('tournamentId', '=', tournamentId))
    .execute();
  const names = new Map(rows.map((row) => [row.id, row.name]));
  return {
    team: (teamId) => names.get(teamId) ?? 'A former team',
    formerly: (nameId = '') => (names.has(nameId) ? ` It was ${names.get(nameId)}.` : ''),
    player: (playerId) => names.get(playerId) ?? 'a former player',
    realTeam: (realTeamId) => names.get(realTeamId) ?? 'a former franchise',
    time: (instant) => `${formatLeagueTime(instant, rules.timeZone)} league time`,
  };
}

export async function loadActivityPage(db: Db, league: League, before?: string) {
  const newestFirst = db
    .selectFrom('activity')
    .selectAll()
    .where('leagueId', '=', league.id)
    .orderBy('id', 'desc');
  const rows = await (before ? newestFirst.where('id', '<', before) : newestFirst)
    .limit(PAGE_SIZE + 1)
    .execute();
  const names = await loadNames(db, league);
  const items = rows
    .slice(0, PAGE_SIZE)
    .map(({ id, at, topic, entry }) => ({ id, at, topic, ...wordEntry(topic, entry, names) }));
  return { items, next: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
