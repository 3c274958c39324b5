/** The parts of a league that a change can touch. `league` stands for all of it. */
export type LeagueTopic = 'league' | 'rosters' | 'lineups' | 'waivers' | 'trades' | 'activity';
