import type { LeagueTabProps } from '../navigation/routes';

export function ActivityScreen(_props: LeagueTabProps) {
  return null;
}
