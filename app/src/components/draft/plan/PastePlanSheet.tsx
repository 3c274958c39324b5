import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { useRoom, useView } from '@/components/draft/roomContext';
import { useHoldings, useIsAuction } from '@/components/draft/selectors';
import { RoomSheet } from '@/components/draft/sheets/RoomSheet';
import { useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { usePlayerChoices } from '@/components/draft/usePlayerChoices';
import { Column } from '@/components/Layout';
import { PasteField } from '@/components/PasteField';
import { Text } from '@/components/Text';
import { dotted } from '@/format/dotted';
import { addToPlan } from '@fcl/core/draft/plan/editPlan';
import { type PlanLine, readPlan } from '@fcl/core/draft/plan/readPlan';
import { groupBy } from '@fcl/core/groupBy';
import { instructionsSchema } from '@fcl/core/protocol/draftInstructions';
import { countOf } from '@fcl/core/text/phrases';
import { useDeferredValue, useMemo, useState } from 'react';

export function PastePlanSheet() {
  const { pool, realTeams, view, closeSheet, playerName } = useRoom();
  const isAuction = useIsAuction();
  const holdings = useHoldings();
  const instructions = useInstructions();
  const change = useChangeInstructions();
  const text = useView(({ pastedPlan }) => pastedPlan ?? '');
  const setText = (pastedPlan: string) => view.setState({ pastedPlan });
  const [chosenIds, setChosenIds] = useState<ReadonlyMap<string, string>>(new Map());
  const readText = useDeferredValue(text);
  const { tooLarge, lines } = useMemo(
    () => readPlan(readText, pool.players, realTeams),
    [readText, pool, realTeams],
  );

  const playerIdOf = ({ players, text }: PlanLine) =>
    players.length === 1 ? players[0]?.id : chosenIds.get(text);
  function doubtAbout(line: PlanLine): string | null {
    if (line.players.length === 0) return 'Nobody in this draft has that name.';
    if (holdings.has(playerIdOf(line) ?? '')) return 'He is drafted already.';
    if (isAuction && line.priceFault) return `${line.priceFault} He gets no limit.`;
    return line.players.length > 1 ? 'Which one?' : null;
  }
  const named = lines.flatMap((line) => {
    const playerId = playerIdOf(line);
    return playerId && !holdings.has(playerId) ? { playerId, limit: isAuction ? line.limit : null } : [];
  });
  // A player who is listed twice keeps his first place and his last limit.
  const entries = [...groupBy(named, ({ playerId }) => playerId)].map(([playerId, his]) => ({
    playerId,
    limit: his.findLast(({ limit }) => limit !== null)?.limit ?? null,
  }));
  const tooMany = instructionsSchema.safeParse({
    ...instructions,
    ...addToPlan(instructions, entries),
  }).error;

  function add() {
    change((current) => addToPlan(current, entries));
    setText('');
    closeSheet();
  }

  const footer = (
    <Button
      online
      label={`Add ${countOf(entries.length, 'player')}`}
      disabled={entries.length === 0 || !!tooMany}
      means={JSON.stringify(entries)}
      onPress={add}
    />
  );
  return (
    <RoomSheet title="Paste a list" footer={footer}>
      <PasteField
        label={isAuction ? 'Names, with a limit if you like' : 'Names, best first'}
        placeholder={isAuction ? 'Bumrah 120\nShubman Gill' : 'Bumrah\nShubman Gill'}
        error={tooLarge ?? tooMany?.issues[0]?.message}
        value={text}
        onChangeText={setText}
      />
      {lines.map((line, index) => {
        const doubt = doubtAbout(line);
        return (
          doubt && (
            <Doubt
              key={index}
              line={line}
              doubt={doubt}
              chosenId={chosenIds.get(line.text)}
              onChoose={(id) => setChosenIds(new Map(chosenIds).set(line.text, id))}
            />
          )
        );
      })}
      {entries.length > 0 && (
        <Text variant="detail" tone="good">
          {entries
            .map(({ playerId, limit }) => dotted(playerName(playerId), limit !== null && `up to ${limit}`))
            .join('\n')}
        </Text>
      )}
    </RoomSheet>
  );
}

interface DoubtProps {
  line: PlanLine;
  doubt: string;
  chosenId: string | undefined;
  onChoose: (playerId: string) => void;
}

function Doubt({ line: { text, players }, doubt, chosenId, onChoose }: DoubtProps) {
  const choices = usePlayerChoices(players);
  return (
    <Column gap="xs">
      <Text variant="detail" tone="bad" numberOfLines={3}>{`“${text}”: ${doubt}`}</Text>
      {players.length > 1 && (
        <Chips label={text} choices={choices} value={chosenId} onChange={(id) => id && onChoose(id)} />
      )}
    </Column>
  );
}
