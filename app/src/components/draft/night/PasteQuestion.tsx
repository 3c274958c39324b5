import { Chips } from '@/components/Chips';
import { useRoom } from '@/components/draft/roomContext';
import { usePlayerChoices } from '@/components/draft/usePlayerChoices';
import { Field } from '@/components/Field';
import { SelectField } from '@/components/SelectField';
import { namedChoice } from '@/format/choices';
import type { Question } from '@fcl/core/draft/pasted/matchNames';

const MOST_CHIPS = 6;

interface Props {
  question: Question;
  answer: string | null | undefined;
  onAnswer: (id: string | null | undefined) => void;
}

export function PasteQuestion({ question: { about, row, typed, fittingIds }, answer, onAnswer }: Props) {
  const { pool, teams } = useRoom();
  const players = usePlayerChoices(pool.players);
  const everyone = about === 'team' ? teams.map(namedChoice) : players;
  const fitting = everyone.filter(({ value }) => fittingIds.includes(value));
  const leaveOut = { value: null, label: about === 'team' ? 'Leave out its rows' : 'Leave out this row' };
  const label = `Row ${row}: which ${about} is “${typed}”?`;
  const choice = { label, value: answer, onChange: onAnswer };

  if (fitting.length === 0 || fitting.length > MOST_CHIPS)
    return <SelectField {...choice} choices={[leaveOut, ...(fitting.length > 0 ? fitting : everyone)]} />;
  return (
    <Field label={label}>
      <Chips {...choice} choices={[...fitting, leaveOut]} />
    </Field>
  );
}
