import { listOf } from '@fcl/core/text/phrases';
import { lettersOf } from '@fcl/core/text/words';
import { candidateFinder, linkNames } from '@fcl/core/tournament/linkNames';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { PlayerRow } from '@fcl/server/db/tables/tournaments';
import { at } from '@fcl/server/errorMessages';
import { changePlayers } from '@fcl/server/operator/changePlayers';
import { requireWithinLimit } from '@fcl/server/tournaments/limits';
import { loadPlayerRows, newPlayer } from '@fcl/server/tournaments/players';
import { saveRows } from '@fcl/server/tournaments/saveRows';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import type { WantedPhoto } from './importPhotos';
import type { SquadRow } from './squadFile';

type Listed = SquadRow & { realTeamIds: [string] };

/** Adds and updates the listed players in one transaction. Players whom the list leaves out stay. */
export function importSquads(context: Context, tournamentId: string, rows: SquadRow[]) {
  requireWithinLimit('players', rows.length);
  return changePlayers(context, tournamentId, async (tx) => {
    const teams = await TeamDirectory.load(tx, tournamentId);
    const listed = rows.map((row): Listed => {
      const team = at(`Row ${row.row}`, () => teams.findOrAdd(row.team));
      Object.assign(team, { hasSquadList: 1, shortCode: row.teamCode ?? team.shortCode });
      return { ...row, realTeamIds: [team.id] };
    });
    const existing = await loadPlayerRows(tx, tournamentId);
    const { known, unlisted } = recognise(listed, existing);
    requireWithinLimit('players', existing.length + listed.length - known.size);
    await releaseSourceIds(tx, listed, existing, known);

    const photos: WantedPhoto[] = [];
    const players = listed.map((row) => {
      const given = { tournamentId, realTeamId: row.realTeamIds[0], name: row.name };
      const player = { ...(known.get(row) ?? newPlayer(given)), ...given };
      if (row.role) Object.assign(player, { role: row.role, isRoleInferred: 0 });
      if (row.origin) player.origin = row.origin;
      if (row.rank !== undefined) player.operatorRank = row.rank;
      if (row.sourceId && row.sourceId !== player.sourceId)
        Object.assign(player, { sourceId: row.sourceId, past: null });
      if (row.photo) photos.push({ row: row.row, playerId: player.id, source: row.photo });
      return player;
    });
    await teams.save(tx);
    await saveRows(tx, 'players', players);
    const teamCount = new Set(players.map(({ realTeamId }) => realTeamId)).size;
    const names = unlisted.map(({ name }) => name);
    const changes = existing.length > 0 ? describeChanges(listed, known, unlisted, teams) : [];
    return { added: listed.length - known.size, teamCount, unlisted: names, changes, photos };
  });
}

/** What a revised list does to players whom leagues may own. */
function describeChanges(
  listed: Listed[],
  known: Map<Listed, PlayerRow>,
  unlisted: PlayerRow[],
  teams: TeamDirectory,
): string[] {
  const candidatesFor = candidateFinder(unlisted);
  return listed.flatMap((row) => {
    const player = known.get(row);
    const team = teams.codeOf(row.realTeamIds[0]);
    if (!player) {
      const [old] = candidatesFor(row);
      const doubt = old && ` They may be ${old.name}. If so: fcl player merge "${old.name}" "${row.name}"`;
      return `${row.name} (${team}) is new.${doubt ?? ''}`;
    }
    const changes = [
      player.name !== row.name && `is now called ${row.name}`,
      player.realTeamId !== row.realTeamIds[0] && `moves from ${teams.codeOf(player.realTeamId)} to ${team}`,
      row.role &&
        player.role &&
        !player.isRoleInferred &&
        row.role !== player.role &&
        `changes role from ${player.role} to ${row.role}`,
      row.origin && player.origin && row.origin !== player.origin && `now counts as ${row.origin}`,
    ].filter((change) => typeof change === 'string');
    return changes.length > 0 ? `${player.name} ${listOf(changes)}.` : [];
  });
}

/** Which stored player each row is. An unchanged name comes before a source id, which may have been linked wrongly. */
function recognise(listed: Listed[], existing: PlayerRow[]) {
  const known = new Map<Listed, PlayerRow>();
  const free = new Set(existing);
  const open = () => listed.filter((row) => !known.has(row));
  function take(row: Listed, player?: PlayerRow) {
    if (player && free.delete(player)) known.set(row, player);
  }
  function takeTeammates(isSure: (row: Listed, player: PlayerRow) => boolean) {
    for (const [row, player] of linkNames(open(), [...free])) if (isSure(row, player)) take(row, player);
  }

  takeTeammates((row, player) => lettersOf(row.name) === lettersOf(player.name));
  const bySourceId = new Map(existing.map((player) => [player.sourceId, player]));
  for (const row of open()) if (row.sourceId) take(row, bySourceId.get(row.sourceId));
  takeTeammates((row, player) => !row.sourceId || !player.sourceId);

  // Someone whom their team no longer lists, and another team does, has moved.
  const listedTeamIds = new Set(listed.flatMap((row) => row.realTeamIds));
  const leftOut = () => [...free].filter((player) => listedTeamIds.has(player.realTeamId));
  const byName = new Map(leftOut().map((player) => [lettersOf(player.name), player]));
  for (const row of open()) take(row, byName.get(lettersOf(row.name)));
  return { known, unlisted: leftOut() };
}

/** Takes each listed source id from whoever else holds it. */
async function releaseSourceIds(
  tx: Db,
  listed: Listed[],
  existing: PlayerRow[],
  known: Map<Listed, PlayerRow>,
): Promise<void> {
  const owners = new Map(listed.map((row) => [row.sourceId, known.get(row)]));
  const losers = existing.filter(
    (player) => player.sourceId && owners.has(player.sourceId) && owners.get(player.sourceId) !== player,
  );
  for (const player of losers) Object.assign(player, { sourceId: null, past: null });
  await saveRows(tx, 'players', losers);
}
