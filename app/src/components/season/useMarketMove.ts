import type { ButtonProps } from '@/components/Button';
import { useServerNow } from '@/hooks/useServerNow';
import { holdRefusal } from '@fcl/core/market/holds';
import type { LeaguePlayer } from '@fcl/core/protocol/rosters';
import { MINUTE } from '@fcl/core/time';
import { tradingClosedRefusal } from '@fcl/core/trades/offer';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type LeagueView, useLeagueView } from './leagueView';

type MarketMove = Required<Pick<ButtonProps, 'label' | 'spoken' | 'icon' | 'kind' | 'onPress'>>;

/** My way to sign, drop or trade for a player, if there is one; or the agreed move that rules it out. */
export function useMarketMove(player: LeaguePlayer): { move: MarketMove | null; hold?: string } {
  const view = useLeagueView();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE, view.league.rules.tradeDeadlineAt ?? 0);
  const hold = view.market && holdRefusal(view.market, player.id);
  if (hold) return { move: null, hold: hold.message };
  return { move: moveFor(player, view, navigation, now) };
}

function moveFor(
  { id: playerId, name, teamId }: LeaguePlayer,
  { league, leagueId }: LeagueView,
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
  now: number,
): MarketMove | null {
  if (league.phase !== 'season') return null;
  if (teamId === null) {
    return {
      label: 'Bid',
      spoken: `Bid for ${name}`,
      icon: 'person-add-outline',
      kind: 'primary',
      onPress: () => navigation.navigate('WaiverBid', { leagueId, addPlayerId: playerId }),
    };
  }
  if (teamId === league.myTeamId) {
    return {
      label: 'Drop',
      spoken: `Drop ${name}`,
      icon: 'person-remove-outline',
      kind: 'secondary',
      onPress: () => navigation.navigate('WaiverBid', { leagueId, dropPlayerId: playerId }),
    };
  }
  const isManaged = league.teams.some((team) => team.id === teamId && team.isManaged);
  if (!isManaged || tradingClosedRefusal(league, now)) return null;
  return {
    label: 'Trade',
    spoken: `Trade for ${name}`,
    icon: 'swap-horizontal-outline',
    kind: 'primary',
    onPress: () => navigation.navigate('ProposeTrade', { leagueId, teamId, playerId }),
  };
}
