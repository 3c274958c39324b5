import type { PlayingRecord, Role } from '@fcl/core/protocol/cricket';
import type { Random } from '@fcl/core/random';
import { runsFrom, totalOf } from './countFigures';
import { describeWin } from './cricsheet';
import type { Ball, Innings, Recording, Side } from './recording';

export interface Squad {
  id: string;
  name: string;
  players: readonly { id: string; name: string; role: Role | null; past: PlayingRecord | null }[];
}
type Member = Squad['players'][number] & { index: number; side: Side };

const OVERS = 20;
const SIDE_SIZE = 11;
const BOWLERS = 5;
const WIDE_CHANCE = 0.04;
/** A record counts for as much as an ordinary player's once it holds this many balls. */
const ORDINARY_BALLS = 60;

/** A T20 in which each player tends to do what their past figures say. The same numbers give the same match. */
export function simulateMatch(home: Squad, away: Squad, random: Random): Recording {
  const [first, second] = random() < 0.5 ? [home, away] : [away, home];
  const setters = pickSide(first, 0, 0, random);
  const chasers = pickSide(second, 1, setters.length, random);
  const setting: Innings = {
    side: 0,
    penaltyRuns: 0,
    balls: playInnings(setters, chasers, Infinity, random),
  };
  const set = totalOf(setting).runs;
  const chase: Innings = { side: 1, penaltyRuns: 0, balls: playInnings(chasers, setters, set, random) };
  const { runs, wickets } = totalOf(chase);
  const win =
    runs > set
      ? describeWin(second.name, { wickets: chasers.length - 1 - wickets })
      : describeWin(first.name, { runs: set - runs });
  return {
    teams: [first.id, second.id],
    people: [...setters, ...chasers].map(({ id, name, side }) => ({ playerId: id, name, side })),
    innings: [setting, chase],
    status: 'done',
    result: runs === set ? 'Match tied' : win,
  };
}

const perMatch = ({ past }: Pick<Member, 'past'>, figure: keyof PlayingRecord) =>
  past ? past[figure] / Math.max(1, past.matches) : 0;

/** In batting order. Regulars nearly always play, and the rest get an occasional game. */
function pickSide({ players }: Squad, side: Side, firstIndex: number, random: Random): Member[] {
  return players
    .map((player) => ({ player, claim: (player.past?.matches ?? 0) + 12 * random() }))
    .sort((a, b) => b.claim - a.claim)
    .slice(0, SIDE_SIZE)
    .sort((a, b) => perMatch(b.player, 'ballsFaced') - perMatch(a.player, 'ballsFaced'))
    .map(({ player }, place) => ({ ...player, side, index: firstIndex + place }));
}

function playInnings(batting: Member[], fielding: Member[], toBeat: number, random: Random): Ball[] {
  const attack = [...fielding]
    .sort((a, b) => perMatch(b, 'ballsBowled') - perMatch(a, 'ballsBowled'))
    .slice(0, BOWLERS);
  const waiting = batting.slice(2);
  let [striker, partner] = batting;
  const balls: Ball[] = [];
  for (let legal = 0, total = 0; legal < 6 * OVERS && total <= toBeat;) {
    const bowler = attack[Math.floor(legal / 6) % attack.length];
    if (!striker || !partner || !bowler) break;
    const ball = {
      batter: striker.index,
      bowler: bowler.index,
      runs: 0,
      ...bowl(bowler, striker, fielding, random),
    };
    balls.push(ball);
    total += runsFrom(ball);
    if (ball.wides) continue;
    legal += 1;
    if (ball.wickets) striker = waiting.shift();
    if ((ball.runs % 2 === 1) !== (legal % 6 === 0)) [striker, partner] = [partner, striker];
  }
  return balls;
}

function bowl(bowler: Member, { past: batting }: Member, fielding: Member[], random: Random): Partial<Ball> {
  const happens = (ordinary: number, count = 0, balls = 0) =>
    random() < (count + ordinary * ORDINARY_BALLS) / (balls + ORDINARY_BALLS);
  const { past: bowling } = bowler;
  if (happens(WIDE_CHANCE)) return { wides: 1 };
  if (happens(0.05, bowling?.wickets, bowling?.ballsBowled))
    return { wickets: [dismiss(bowler, fielding, random)] };
  if (happens(0.06, batting?.sixes, batting?.ballsFaced)) return { runs: 6 };
  if (happens(0.12, batting?.fours, batting?.ballsFaced)) return { runs: 4 };
  if (happens(0.36, bowling?.dotBalls, bowling?.ballsBowled)) return { runs: 0 };
  return { runs: happens(0.15) ? 2 : 1 };
}

function dismiss(bowler: Member, fielding: Member[], random: Random) {
  const others = fielding.filter((member) => member !== bowler);
  const fielder = others[Math.floor(random() * others.length)] ?? bowler;
  const keeper = others.find(({ role }) => role === 'wk') ?? fielder;
  const roll = random();
  if (roll < 0.24) return { kind: 'bowled', fielders: [] };
  if (roll < 0.27) return { kind: 'stumped', fielders: [keeper.index] };
  if (roll < 0.32) return { kind: 'run out', fielders: [fielder.index] };
  return { kind: 'caught', fielders: [(roll < 0.42 ? keeper : fielder).index] };
}
