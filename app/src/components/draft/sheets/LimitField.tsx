import { Button } from '@/components/Button';
import {
  type LimitList,
  setLimit,
  useChangeInstructions,
  useInstructions,
} from '@/components/draft/useInstructions';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextBox } from '@/components/TextField';
import { typedWholeNumber } from '@/format/typedNumber';
import { useDraft } from '@/stores/draft';
import { limitOn } from '@fcl/core/draft/instructions';
import { instructionsSchema } from '@fcl/core/protocol/draftInstructions';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

interface Props {
  list: LimitList;
  playerId: string;
  label: string;
  hint: string;
}

export function LimitField({ list, playerId, label, hint }: Props) {
  const saved = String(limitOn(useInstructions()[list], playerId)?.amount ?? '');
  const change = useChangeInstructions();
  const refuse = useDraft((draft) => draft.refuse);
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const text = typed ?? saved;
  const isClearing = saved !== '' && (text === saved || text === '');

  const amount = instructionsSchema.shape[list].element.shape.amount.safeParse(typedWholeNumber(text));
  const fault = amount.error?.issues[0]?.message;

  function type(next?: string) {
    setTyped(next);
    setError(undefined);
  }

  function save() {
    if (!amount.success) return setError(fault);
    type();
    change(setLimit(list, playerId, amount.data));
    Keyboard.dismiss();
  }

  function clear() {
    type();
    change(setLimit(list, playerId, null));
  }

  const keepWhatWasTyped = useEffectEvent(() => {
    if (text === saved) return;
    if (text === '' || amount.success) change(setLimit(list, playerId, amount.data ?? null));
    else refuse(`“${label} ${text}” was not saved. ${fault}`);
  });
  useEffect(() => () => keepWhatWasTyped(), []);

  return (
    <Row>
      <Column gap={0} grow>
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone={error ? 'bad' : saved ? 'good' : 'muted'} aria-live="polite">
          {error ?? (saved ? `Set at ${saved}. Only you see it.` : hint)}
        </Text>
      </Column>
      <TextBox
        label={label}
        error={error}
        inputMode="numeric"
        value={text}
        onChangeText={type}
        onSubmitEditing={save}
        style={styles.input}
      />
      <Button
        compact
        online
        kind="secondary"
        label={isClearing ? 'Clear' : 'Set'}
        spoken={`${isClearing ? 'Clear' : 'Set'}: ${label}`}
        means={playerId}
        onPress={isClearing ? clear : save}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { width: 64, minHeight: 44, textAlign: 'center' },
  button: { minWidth: 64 },
});
