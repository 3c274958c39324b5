import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { countOf } from '@fcl/core/text/phrases';
import {
  type CricsheetFile,
  cricsheetSchema,
  type Delivery,
  type Gender,
  headingSchema,
  type Outcome,
} from './cricsheetSchema';
import { type Ball, otherSide, type Person, type Recording, type Side } from './recording';

export interface CricsheetMatch extends Recording {
  revision: number;
  dataVersion: string;
  gender?: Gender;
  /** 00:00 UTC on its first day: the files give no time. */
  startAt: number;
  format: MatchFormat;
  /** The competition's name or, when it has none, the two teams'. */
  event: string;
  isEventNamed: boolean;
  season: string;
  isPlayoff: boolean;
}

type Info = CricsheetFile['info'];
type IndexOf = (name: string, side: Side) => number;

export const PLAYOFF_STAGE = /final|qualifier|eliminator|play.?off|knock.?out|challenger\b/i;

export type MatchHeading = Pick<CricsheetMatch, 'startAt' | 'season' | 'teams'>;

const headingOf = ({ dates, season, teams }: Pick<Info, 'dates' | 'season' | 'teams'>): MatchHeading => ({
  startAt: Date.parse(dates[0]),
  season: season ?? dates[0].slice(0, 4),
  teams,
});

/** Who played and when, for far less work than the whole match. Null if the file does not say. */
export function peekAtCricsheet(json: unknown): MatchHeading | null {
  const { data } = headingSchema.safeParse(json);
  return data ? headingOf(data.info) : null;
}

/** Reads one parsed Cricsheet JSON file. Throws, naming the place at fault, if it is not one. */
export function readCricsheet(json: unknown): CricsheetMatch {
  const { data, error } = cricsheetSchema.safeParse(json);
  if (error) {
    const [fault] = error.issues.map(({ path, message }) => `${path.join('.') || 'top level'}: ${message}`);
    throw new Error(`Not a match in Cricsheet's JSON format (${fault}).`);
  }
  const { meta, info } = data;
  const { people, indexOf } = listPeople(info);
  const innings = data.innings
    .filter((one) => !one.super_over)
    .map(({ team, overs, penalty_runs: penalty }) => {
      const side = sideOf(team, info);
      const deliveries = (overs ?? []).flatMap((over) => over.deliveries);
      return {
        side,
        penaltyRuns: (penalty?.pre ?? 0) + (penalty?.post ?? 0),
        balls: deliveries.map((delivery) => toBall(delivery, side, indexOf)),
      };
    });
  return {
    revision: meta.revision,
    dataVersion: meta.data_version,
    gender: info.gender,
    isEventNamed: Boolean(info.event?.name),
    ...headingOf(info),
    format: formatOf(info),
    event: info.event?.name || [...info.teams].sort().join(' v '),
    isPlayoff: PLAYOFF_STAGE.test(info.event?.stage ?? ''),
    people,
    innings,
    ...conclusionOf(info.outcome ?? {}),
  };
}

function sideOf(team: string, { teams }: Info): Side {
  if (!teams.includes(team)) throw new Error(`"${team}" bats, but is not one of info.teams.`);
  return team === teams[0] ? 0 : 1;
}

/** The named sides, to which `indexOf` adds substitutes as it meets them. */
function listPeople({ teams, players, registry }: Info): { people: Person[]; indexOf: IndexOf } {
  const sourceIds = new Map(Object.entries(registry.people));
  const people: Person[] = [];
  const indexes = new Map<string, number>();
  const indexOf: IndexOf = (name, side) => {
    const index = indexes.get(name) ?? people.push({ name, side, sourceId: sourceIds.get(name) }) - 1;
    indexes.set(name, index);
    return index;
  };
  for (const [team, names] of Object.entries(players))
    for (const name of names) indexOf(name, team === teams[0] ? 0 : 1);
  return { people, indexOf };
}

function toBall({ batter, bowler, runs, extras, wickets }: Delivery, batting: Side, indexOf: IndexOf): Ball {
  const fielding = otherSide(batting);
  const { wides, noballs, byes = 0, legbyes = 0, penalty = 0 } = extras ?? {};
  return {
    batter: indexOf(batter, batting),
    bowler: indexOf(bowler, fielding),
    runs: runs.batter,
    wasRun: runs.non_boundary ?? undefined,
    wides,
    noBalls: noballs,
    otherExtras: byes + legbyes + penalty || undefined,
    wickets: wickets?.map(({ kind, fielders }) => ({
      kind,
      fielders: (fielders ?? []).flatMap(({ name }) => (name ? indexOf(name, fielding) : [])),
    })),
  };
}

function formatOf({ match_type: type, balls_per_over: ballsPerOver }: Info): MatchFormat {
  if (/^(test|mdm)$/i.test(type)) return 'test';
  if (/^(odi|odm)$/i.test(type)) return 'odi';
  return ballsPerOver === 5 ? 'hundred' : 't20';
}

function conclusionOf({
  winner,
  by,
  result,
  method,
  eliminator,
  bowl_out: bowlOut,
}: Outcome): Pick<Recording, 'status' | 'result'> {
  if (result === 'no result') return { status: 'abandoned', result: 'No result' };
  if (winner) return { status: 'done', result: describeWin(winner, by) + (method ? ` (${method})` : '') };
  if (eliminator) return { status: 'done', result: `Match tied; ${eliminator} won the super over` };
  if (bowlOut) return { status: 'done', result: `Match tied; ${bowlOut} won the bowl-out` };
  if (result) return { status: 'done', result: result === 'draw' ? 'Match drawn' : 'Match tied' };
  return { status: 'live' };
}

export function describeWin(winner: string, { innings, runs, wickets }: Outcome['by'] = {}): string {
  if (runs) return `${winner} won by ${innings ? 'an innings and ' : ''}${countOf(runs, 'run')}`;
  return wickets ? `${winner} won by ${countOf(wickets, 'wicket')}` : `${winner} won`;
}
