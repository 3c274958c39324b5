import { Button } from '@/components/Button';
import { useTypedLimit } from '@/components/draft/useTypedLimit';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextBox } from '@/components/TextField';
import type { LimitKind } from '@fcl/core/draft/plan/limits';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

interface Props {
  list: LimitKind;
  playerId: string;
  label: string;
  /** For while it is empty, which a raise never is. */
  hint?: string;
}

export function LimitField({ list, playerId, label, hint }: Props) {
  const limit = useTypedLimit(list, playerId, label);
  const { saved, text, clear } = limit;
  const [error, setError] = useState<string>();
  const isClearing = list !== 'raises' && saved !== '' && (text === saved || text === '');

  function type(next: string) {
    limit.type(next);
    setError(undefined);
  }

  function save() {
    if (limit.fault) return setError(limit.fault);
    limit.keep();
    Keyboard.dismiss();
  }

  return (
    <Row>
      <Column gap={0} grow>
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone={error ? 'bad' : saved ? 'good' : 'muted'} aria-live="polite">
          {error ??
            (saved
              ? `Set at ${saved}. ${list === 'raises' ? 'Made in one jump, if you have not answered.' : 'Only you see it.'}`
              : hint)}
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
