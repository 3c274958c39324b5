import { inningsTotals, sumTotals } from '@fcl/core/cricket/figures';
import { groupBy } from '@fcl/core/groupBy';
import type { PlayingRecord } from '@fcl/core/protocol/cricket';
import { scorecardOf } from '@fcl/core/scorecard/countFigures';
import { candidateFinder } from '@fcl/core/tournament/linkNames';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import type { TournamentRow } from '@fcl/server/db/tables/tournaments';
import { changePlayers } from '@fcl/server/operator/changePlayers';
import { linkWhoeverIsSure } from '@fcl/server/tournaments/automaticLinks';
import { updateTournament } from '@fcl/server/tournaments/changeTournament';
import { loadLinks, type Mention, mentionOf, saveLinks } from '@fcl/server/tournaments/links';
import { loadPlayerRows } from '@fcl/server/tournaments/players';
import { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import { gendersOf, ofCompetitions, whichCompetition } from './competitions';
import { type MatchFile, seasonsOf } from './matchFiles';
import { loadProfile, objectionTo } from './tournamentProfile';

const MOST_EVENTS_NAMED = 2;

/** Replaces the past totals that rank a pool with those of these matches. Gives how many players now have some. */
export async function importHistory(context: Context, tournamentId: string, files: MatchFile[]) {
  const { db } = context;
  const players = await loadPlayerRows(db, tournamentId);
  if (players.length === 0) throw new Error('There is nobody to rank yet. Run "fcl import squads" first.');
  const results = files.filter(({ status }) => status === 'done');
  const sourceIds = new Set(players.flatMap(({ sourceId }) => sourceId ?? []));
  const candidatesFor = candidateFinder(players);
  const careers = totalCareers(results, await TeamDirectory.load(db, tournamentId)).filter(
    ({ mention }) => sourceIds.has(mention.key) || candidatesFor(mention).length > 0,
  );
  if (careers.length === 0) throw new Error("None of this tournament's players is in those matches.");

  await changePlayers(context, tournamentId, async (tx) => {
    await tx.updateTable('players').set({ past: null }).where('tournamentId', '=', tournamentId).execute();
    await tx
      .updateTable('playerLinks')
      .set({ past: null })
      .where('tournamentId', '=', tournamentId)
      .execute();
    const known = new Map((await loadLinks(tx, tournamentId)).map((link) => [link.key, link]));
    const links = careers.map(({ mention, record }) => ({
      ...(known.get(mention.key) ?? { ...mention, tournamentId, hasPlayed: 0 as const, playerId: null }),
      past: JSON.stringify(record),
    }));
    await saveLinks(tx, links);
    await updateTournament(tx, tournamentId, { pastSeasons: describeSeasons(results) });
    // In the same transaction, so that no draft can start on a pool with no history.
    await linkWhoeverIsSure(tx, tournamentId);
  });
  const ranked = (await loadPlayerRows(db, tournamentId)).filter(({ past }) => past);
  return { matchCount: results.length, rankedCount: ranked.length, playerCount: players.length };
}

/** A history may draw on many competitions, but only on those of the tournament's own men or women. */
export async function ownHistory(
  db: Db,
  tournament: TournamentRow,
  given: MatchFile[],
  competition?: string[],
): Promise<MatchFile[]> {
  const files = competition ? ofCompetitions(given, competition) : given;
  if (files.length === 0) throw whichCompetition(given, 'No match is from that competition.');
  const profile = await loadProfile(db, tournament);
  const genders = gendersOf(files);
  if (genders.length <= 1) {
    const objection = objectionTo(profile, files, true);
    if (objection) throw new Error(objection);
    return files;
  }
  const [own, ...others] = genders
    .map((gender) => files.filter((file) => file.gender === gender))
    .filter((half) => !objectionTo(profile, half, Boolean(profile.gender)));
  if (!own || others.length > 0) throw whichCompetition(files, 'These files hold both men and women.');
  return own;
}

/** "Indian Premier League 2025 and 2026". */
function describeSeasons(files: MatchFile[]): string {
  const events = [...groupBy(files, ({ event }) => event)];
  if (events.length > MOST_EVENTS_NAMED) return `${events.length} competitions, ${seasonsOf(files)}`;
  return events.map(([event, own]) => `${event} ${seasonsOf(own)}`).join('; ');
}

function totalCareers(results: MatchFile[], teams: TeamDirectory) {
  const careers = new Map<string, { mention: Mention; record: PlayingRecord }>();
  for (const match of results) {
    const { lines } = scorecardOf(match);
    const teamIds = match.teams.map((label) => teams.find(label)?.id);
    for (const person of match.people) {
      const teamId = teamIds[person.side];
      const mention = mentionOf(person, teamId ? [teamId] : []);
      const earlier = careers.get(mention.key);
      const innings = lines.filter(({ name }) => name === person.name).map(inningsTotals);
      const totals = sumTotals(earlier ? [earlier.record, ...innings] : innings);
      mention.realTeamIds = [...new Set([...mention.realTeamIds, ...(earlier?.mention.realTeamIds ?? [])])];
      careers.set(mention.key, {
        mention,
        record: { ...totals, matches: (earlier?.record.matches ?? 0) + 1 },
      });
    }
  }
  return [...careers.values()];
}
