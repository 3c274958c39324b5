import type { LeagueTabProps } from '../navigation/routes';

export function StandingsScreen(_props: LeagueTabProps) {
  return null;
}
