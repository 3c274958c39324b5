const TOURNAMENT_LIMITS = { teams: 64, players: 2000, matches: 500 };

export function requireWithinLimit(what: keyof typeof TOURNAMENT_LIMITS, count: number): void {
  const limit = TOURNAMENT_LIMITS[what];
  if (count > limit) throw new Error(`That makes ${count} ${what}, and a tournament holds at most ${limit}.`);
}
