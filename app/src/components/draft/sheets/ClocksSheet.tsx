import { Button } from '@/components/Button';
import { ChipsField } from '@/components/ChipsField';
import { Hint } from '@/components/draft/dock/Hint';
import { useIsAuction, useRules } from '@/components/draft/selectors';
import { RAISE_HINTS } from '@/components/league/draftHints';
import { Notice } from '@/components/Notice';
import { NumberField, rangeOf } from '@/components/NumberField';
import { clocksChangedRefusal } from '@fcl/core/draft/changeClocks';
import { paceOf } from '@fcl/core/draft/pace';
import { type DraftClocks, draftClocksSchema, draftPaceSchema } from '@fcl/core/protocol/draftState';
import { RAISE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import { useState } from 'react';
import { RoomSheet, useSendAndClose } from './RoomSheet';

export function ClocksSheet() {
  const sendAndClose = useSendAndClose();
  const isAuction = useIsAuction();
  const rules = useRules();
  const [seen, setSeen] = useState(paceOf(rules));
  const [values, setValues] = useState(seen);
  const conflict = clocksChangedRefusal(rules, seen);
  const { data: clocks, error } = draftPaceSchema.safeParse(values);

  const save = () => clocks && sendAndClose({ type: 'setClocks', clocks, seen });
  const field = (name: keyof DraftClocks, label: string) => (
    <NumberField
      label={label}
      unit="seconds"
      step={5}
      {...rangeOf(draftClocksSchema.shape[name])}
      value={values[name]}
      onChange={(seconds) => setValues({ ...values, [name]: seconds })}
      error={error?.issues.find(({ path }) => path[0] === name)?.message}
    />
  );
  const footer = (
    <>
      <Notice
        mood="attention"
        message={conflict?.message}
        action={{ label: 'Keep mine', onPress: () => setSeen(paceOf(rules)) }}
      />
      <Hint />
      <Button
        online
        label="Save clocks"
        means="save clocks"
        disabled={!clocks || !!conflict}
        onPress={save}
      />
    </>
  );

  return (
    <RoomSheet title="Change the clocks" footer={footer}>
      {field('pickSeconds', isAuction ? 'Time to nominate' : 'Time to pick')}
      {isAuction && field('bidSeconds', 'Time after each bid')}
      {isAuction && field('rtmSeconds', 'Time to match')}
      {isAuction && (
        <ChipsField
          label="Raises"
          labels={RAISE_LABELS}
          hint={RAISE_HINTS[values.raises]}
          value={values.raises}
          onChange={(raises) => setValues({ ...values, raises })}
        />
      )}
    </RoomSheet>
  );
}
