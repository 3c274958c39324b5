import type { LeagueTabProps } from '../navigation/routes';

export function MyTeamScreen(_props: LeagueTabProps) {
  return null;
}
