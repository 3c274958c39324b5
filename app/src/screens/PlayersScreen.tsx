import type { LeagueTabProps } from '../navigation/routes';

export function PlayersScreen(_props: LeagueTabProps) {
  return null;
}
