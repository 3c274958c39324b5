import { Button } from '@/components/Button';
import { useRoom, useView } from '@/components/draft/roomContext';
import { useIsAuction } from '@/components/draft/selectors';
import { RoomSheet } from '@/components/draft/sheets/RoomSheet';
import { Notice } from '@/components/Notice';
import { PasteField } from '@/components/PasteField';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { dotted } from '@/format/dotted';
import { useAction } from '@/hooks/useAction';
import { recordPicks } from '@/services/draftNight';
import { useDraft } from '@/stores/draft';
import { describeSale } from '@fcl/core/draft/describeSale';
import { type Answers, askAbout, matchNames } from '@fcl/core/draft/pasted/matchNames';
import { planSales } from '@fcl/core/draft/pasted/planSales';
import { readSales } from '@fcl/core/draft/pasted/readSales';
import { groupBy } from '@fcl/core/groupBy';
import type { Sale } from '@fcl/core/protocol/draftState';
import { countOf } from '@fcl/core/text/phrases';
import { useDeferredValue, useMemo, useState } from 'react';
import { PasteQuestion } from './PasteQuestion';

const MOST_ASKED_AT_ONCE = 12;

function usePastedDraft(text: string, answers: Answers) {
  const { pool, teams, realTeams } = useRoom();
  const state = useDraft((draft) => draft.state);
  const isAuction = useIsAuction();
  const { rows, problem } = useMemo(() => {
    const reading = text.trim() ? readSales(text, isAuction) : undefined;
    return { rows: askAbout(reading?.sales ?? [], { pool, teams, realTeams }), problem: reading?.problem };
  }, [text, isAuction, pool, teams, realTeams]);
  return useMemo(() => {
    const { sales, questions } = matchNames(rows, answers);
    const open = questions.filter(({ key }) => answers[key] === undefined);
    const plan = planSales(state, pool, open.length > 0 ? [] : sales);
    return { ...plan, problem, questions, open, turn: state.turn };
  }, [rows, problem, answers, state, pool]);
}

/** Records a draft held elsewhere, all or nothing, from a spreadsheet's rows. */
export function PasteDraftSheet() {
  const { id, view, closeSheet, teamName, playerName } = useRoom();
  const isAuction = useIsAuction();
  const text = useView(({ pastedDraft }) => pastedDraft ?? '');
  const readText = useDeferredValue(text);
  const [answers, setAnswers] = useState<Answers>({});
  const { sales, alreadyRecorded, fault, problem, questions, open, turn } = usePastedDraft(readText, answers);
  const save = useAction(
    () => recordPicks(id, turn, sales),
    () => {
      view.setState({ pastedDraft: '' });
      closeSheet();
    },
  );

  const lastAsked = open[MOST_ASKED_AT_ONCE - 1];
  const asked = lastAsked ? questions.slice(0, questions.indexOf(lastAsked) + 1) : questions;
  const faultyRow =
    fault &&
    `Row ${fault.row} (${describeSale(fault, { team: teamName, player: playerName })}): ${fault.message}`;
  const footer = (
    <>
      <Notice message={problem ?? faultyRow ?? save.error?.message} />
      <Button
        online
        label={
          open.length > 0
            ? `${countOf(open.length, 'name')} to settle`
            : `Record ${countOf(sales.length, 'pick')}`
        }
        means={`${turn} ${sales.length}`}
        busy={save.isBusy}
        disabled={sales.length === 0 || !!fault || readText !== text}
        onPress={save.run}
      />
    </>
  );
  return (
    <RoomSheet title="Paste a draft" footer={footer}>
      <PasteField
        label={isAuction ? 'Rows of player, team, price and RTM' : 'Rows of player and team'}
        placeholder={isAuction ? 'Jasprit Bumrah, Long Hops, 120, yes' : 'Jasprit Bumrah, Long Hops'}
        hint="From a spreadsheet or a recap’s file. With headings, columns may come in any order."
        value={text}
        onChangeText={(pastedDraft) => view.setState({ pastedDraft })}
      />
      {asked.map((question) => (
        <PasteQuestion
          key={question.key}
          question={question}
          answer={answers[question.key]}
          onAnswer={(answer) => setAnswers({ ...answers, [question.key]: answer })}
        />
      ))}
      {alreadyRecorded > 0 && (
        <Text variant="detail">{`${countOf(alreadyRecorded, 'row is', 'rows are')} on the board already.`}</Text>
      )}
      {sales.length > 0 && <Preview sales={sales} />}
    </RoomSheet>
  );
}

function Preview({ sales }: { sales: Sale[] }) {
  const { teamName, playerName } = useRoom();
  const describe = ({ playerId, price, viaRtm }: Sale) =>
    [playerName(playerId), price, viaRtm && 'RTM'].filter(Boolean).join(' ');
  return (
    <RowGroup>
      {[...groupBy(sales, ({ teamId }) => teamId)].map(([teamId, bought]) => (
        <GroupRow
          key={teamId}
          title={dotted(teamName(teamId), countOf(bought.length, 'player'))}
          detail={bought.map(describe).join(', ')}
        />
      ))}
    </RowGroup>
  );
}
