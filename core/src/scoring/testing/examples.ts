import { inningsTotals, zeroFigures } from '@fcl/core/cricket/figures';
import { scoreMatch } from '@fcl/core/scoring/season';
import { DAY } from '@fcl/core/time';

export const totals = (figures = {}) => inningsTotals({ ...zeroFigures(), ...figures });

/** A match that starts on the given day, from lines such as `{ playerId: 'a', runs: 40 }`. */
export const matchOn = (day, lines = [], status = 'done') =>
  scoreMatch(
    {
      id: `day-${day}`,
      homeId: 'home',
      awayId: 'away',
      startAt: day * DAY,
      isPlayoff: false,
      status,
      summary: null,
    },
    lines.map((line) => ({ ...zeroFigures(), innings: 1, ...line })),
  );

export const period = (fromDay, toDay) => ({
  id: `from-${fromDay}`,
  startAt: fromDay * DAY,
  endAt: toDay * DAY,
});

/** Teams A to D, drafted on day 0, each starting the one player of its own letter, and scored on runs for two weeks. */
export const season = (changes = {}) => ({
  teams: ['A', 'B', 'C', 'D'].map((id) => ({
    id,
    lineupSpots: [{ playerId: id.toLowerCase(), fromAt: 0, toAt: null }],
  })),
  periods: [period(0, 7), period(7, 14)],
  categories: ['runs'],
  draftEndedAt: 0,
  ...changes,
});

export const onDay = (day, isOver = false) => ({ now: day * DAY, isOver });

export const runsBy = (runs) => Object.entries(runs).map(([playerId, runs]) => ({ playerId, runs }));
