import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { GroupRow } from '@/components/RowGroup';
import { ChoiceSheet } from '@/components/SelectField';
import { useAction } from '@/hooks/useAction';
import { useServerData } from '@/hooks/useServerData';
import { setLoyalty } from '@/services/members';
import { tournamentPlayersQuery } from '@/services/tournaments';
import { useIsOnline } from '@/stores/connection';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import { lockReason } from '@fcl/core/league/locks';
import { includedFranchises } from '@fcl/core/league/sizes';
import type { LeagueTeam } from '@fcl/core/protocol/leagues';
import { listOf } from '@fcl/core/text/phrases';
import { useState } from 'react';
import { type LeagueSetup, wordingFor } from './useLeagueSetup';

interface Props {
  setup: LeagueSetup;
  team: LeagueTeam;
}

interface SheetProps extends Props {
  onChange: (realTeamId: string | null) => void;
  onClose: () => void;
}

const STARS_SHOWN = 3;

function LoyaltySheet({ setup: { league, cricket }, team, ...handlers }: SheetProps) {
  const { data: players = [] } = useServerData(tournamentPlayersQuery(league.tournament.id));
  const ranked = rankPlayers(players, league.rules.enabledCategories, league.rules.categoryWeights);
  const franchises = includedFranchises(cricket.realTeams, league.rules.excludedRealTeamIds).map(
    ({ id, name }) => {
      const stars = ranked.filter((player) => player.realTeamId === id).slice(0, STARS_SHOWN);
      const rivals = league.teams.filter((rival) => rival.loyalRealTeamId === id && rival.id !== team.id);
      const sharing =
        rivals.length > 0 ? `\nAlso backed by ${listOf(rivals.map((rival) => rival.name))}` : '';
      return { value: id, label: name, detail: stars.map((star) => star.name).join(', ') + sharing };
    },
  );
  return (
    <ChoiceSheet
      label={`${team.name} backs…`}
      choices={[...franchises, { value: null, label: 'No franchise', detail: 'Play without Right to Match' }]}
      value={team.loyalRealTeamId}
      {...handlers}
    />
  );
}

/** A team's loyal franchise. Its manager and the commissioner can tap it to choose, which saves at once. */
export function LoyaltyRow({ setup, team, title }: Props & { title: string }) {
  const { league } = setup;
  const [seen, setSeen] = useState<LeagueTeam | null>(null);
  const choose = useAction((choice: { from: LeagueTeam; realTeamId: string | null }) =>
    setLoyalty(league.id, choice.from, choice.realTeamId),
  );
  const isOnline = useIsOnline();
  const canChoose =
    isOnline && (league.isCommissioner || team.id === league.myTeamId) && !lockReason('loyalty', league);

  const { realTeam } = wordingFor(setup);
  const none = team.lostLoyaltyId
    ? `None, since ${realTeam(team.lostLoyaltyId)} was excluded`
    : 'None, so no Right to Match';
  return (
    <>
      <GroupRow
        title={title}
        detail={team.loyalRealTeamId ? realTeam(team.loyalRealTeamId) : none}
        trailing={canChoose && !team.loyalRealTeamId && <Badge label="Choose" mood="attention" />}
        onPress={canChoose ? () => setSeen(team) : undefined}
      />
      <Notice message={choose.error?.message} />
      {seen && (
        <LoyaltySheet
          setup={setup}
          team={team}
          onChange={(realTeamId) => choose.run({ from: seen, realTeamId })}
          onClose={() => setSeen(null)}
        />
      )}
    </>
  );
}
