import type { LeagueTabProps } from '../navigation/routes';

export function TradesScreen(_props: LeagueTabProps) {
  return null;
}
