import type { LeagueTabProps } from '../navigation/routes';

export function MatchupsScreen(_props: LeagueTabProps) {
  return null;
}
