import type { ButtonProps } from '@/components/Button';
import type { LeaguePlayer } from '@fcl/core/protocol/rosters';
import { tradingClosedRefusal } from '@fcl/core/trades/offer';
import { useNavigation } from '@react-navigation/native';
import { useLeagueView } from './leagueView';

type MarketMove = Required<Pick<ButtonProps, 'label' | 'spoken' | 'icon' | 'kind' | 'onPress'>>;

/** My way to sign, drop or trade for a player, if there is one. */
export function useMarketMove({ id: playerId, name, teamId }: LeaguePlayer): MarketMove | null {
  const { league, leagueId } = useLeagueView();
  const navigation = useNavigation();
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
  if (!isManaged || tradingClosedRefusal(league, league.now)) return null;
  return {
    label: 'Trade',
    spoken: `Trade for ${name}`,
    icon: 'swap-horizontal-outline',
    kind: 'primary',
    onPress: () => navigation.navigate('ProposeTrade', { leagueId, teamId, playerId }),
  };
}
