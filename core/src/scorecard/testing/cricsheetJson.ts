interface Delivery {
  batter?: string;
  bowler?: string;
  runs?: number;
  wasRun?: boolean;
  extras?: Record<string, number>;
  out?: string;
  fielders?: { name?: string; substitute?: boolean }[];
}

interface Options {
  date?: string;
  teams?: [string, string];
  /** Each side's players. Unless a delivery says otherwise, the first bats and the second bowls. */
  sides?: [string[], string[]];
  /** The sides bat in turn. */
  innings?: Delivery[][];
  /** Null while the match is under way. */
  outcome?: object | null;
  revision?: number;
  info?: object;
}

export const sourceIdOf = (name: string) => name.toLowerCase().replace(/\W/g, '');

/** An invented match in Cricsheet's format. */
export function cricsheetJson({
  date = '2026-06-01',
  teams = ['Northern Hawks', 'Southern Stars'],
  sides = [
    ['AK Rao', 'B Patel'],
    ['CM Stone', 'D Naidoo'],
  ],
  innings = [
    [{ runs: 4 }, { runs: 6 }],
    [{ runs: 1 }, { out: 'bowled' }],
  ],
  outcome = { winner: teams[0], by: { runs: 9 } },
  revision = 1,
  info,
}: Options = {}) {
  const fielders = innings.flat().flatMap(({ fielders = [] }) => fielders.flatMap(({ name }) => name ?? []));
  return {
    meta: { data_version: '1.1.0', revision },
    info: {
      match_type: 'T20',
      balls_per_over: 6,
      dates: [date],
      season: date.slice(0, 4),
      event: { name: 'Harbour Cup' },
      teams,
      players: { [teams[0]]: sides[0], [teams[1]]: sides[1] },
      registry: {
        people: Object.fromEntries([...sides.flat(), ...fielders].map((name) => [name, sourceIdOf(name)])),
      },
      ...(outcome && { outcome }),
      ...info,
    },
    innings: innings.map((deliveries, index) => {
      const [batting, fielding] = index % 2 === 0 ? sides : [sides[1], sides[0]];
      const balls = deliveries.map((delivery) =>
        deliveryJson({ batter: batting[0], bowler: fielding[1], ...delivery }),
      );
      return { team: teams[index % 2], overs: [{ over: 0, deliveries: balls }] };
    }),
  };
}

function deliveryJson({ batter, bowler, runs = 0, wasRun, extras, out, fielders }: Delivery) {
  const wickets = out && [{ kind: out, player_out: batter, fielders }];
  return { batter, bowler, runs: { batter: runs, non_boundary: wasRun }, extras, wickets };
}
