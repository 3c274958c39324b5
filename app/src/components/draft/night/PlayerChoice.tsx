import { Button } from '@/components/Button';
import { useRoom } from '@/components/draft/roomContext';
import { useHoldings } from '@/components/draft/selectors';
import { Column } from '@/components/Layout';
import { PlayerRow } from '@/components/PlayerRow';
import { TextField } from '@/components/TextField';
import { filterPlayers, NO_FILTER } from '@fcl/core/tournament/poolFilter';
import { useState } from 'react';

const MOST_SHOWN = 4;

interface Props {
  playerId: string | undefined;
  onChange: (playerId: string | undefined) => void;
  /** In place of choosing him, where he is all that there is to fill in. */
  onEnter?: (playerId: string) => void;
  /** Also offers those who are on a team, for a swap. */
  offersDrafted?: boolean;
}

/** The chosen player, or a search in which Enter takes the first that it finds. */
export function PlayerChoice({ playerId, onChange, onEnter, offersDrafted }: Props) {
  const { pool, realTeams, franchise, playerName, teamName } = useRoom();
  const holdings = useHoldings();
  const [search, setSearch] = useState('');
  const chosen = playerId && pool.byId.get(playerId);
  if (chosen) {
    const change = (
      <Button
        compact
        kind="secondary"
        label="Change"
        spoken="Change the player"
        onPress={() => onChange(undefined)}
      />
    );
    return <PlayerRow player={chosen} franchise={franchise(chosen.realTeamId)} trailing={change} />;
  }

  // Everyone is searched, so that a drafted player's name is not taken for a typo of another's.
  const fitting = filterPlayers(pool.players, realTeams, { ...NO_FILTER, search });
  const found = fitting.filter(({ id }) => offersDrafted || !holdings.has(id)).slice(0, MOST_SHOWN);
  const [taken] = fitting.flatMap(({ id }) => holdings.get(id) ?? []);
  const whyNobody = taken
    ? `${playerName(taken.playerId)} is with ${teamName(taken.teamId)} already.`
    : 'Nobody in this draft has that name.';
  function choose(id: string, take: (playerId: string) => void = onChange) {
    setSearch('');
    take(id);
  }
  return (
    <Column gap={0}>
      <TextField
        label="Player"
        placeholder="Type a name"
        autoFocus
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={search}
        error={found.length === 0 ? whyNobody : undefined}
        onChangeText={setSearch}
        onSubmitEditing={() => search.trim() && found[0] && choose(found[0].id, onEnter)}
      />
      {found.map((player) => {
        const holding = holdings.get(player.id);
        return (
          <PlayerRow
            key={player.id}
            player={player}
            franchise={franchise(player.realTeamId)}
            note={holding && teamName(holding.teamId)}
            onPress={() => choose(player.id)}
          />
        );
      })}
    </Column>
  );
}
