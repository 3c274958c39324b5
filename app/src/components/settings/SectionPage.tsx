import { AttentionCard } from '@/components/AttentionCard';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { type Control, lockReason, locksAt } from '@fcl/core/league/locks';
import { listOf } from '@fcl/core/text/phrases';
import type { ComponentProps, ReactNode } from 'react';
import type { SettingsForm } from './useSettingsForm';

interface Props {
  form: SettingsForm;
  /** The control whose lock closes the page. */
  control: Control;
  /** What saving would cause, kept in view when its preview may have scrolled away. */
  effect?: string;
  /** The error of a list of switches, which has no one field to stand beside. */
  problem?: ComponentProps<typeof Notice>;
  children: ReactNode;
}

const LOCK_NOTES = {
  draft: 'These rules lock when the draft starts.',
  firstMatch: "These rules lock at the league's first counted match.",
  end: 'Each period locks when it begins.',
  never: '',
};

function SaveBar({ form, effect, problem }: Omit<Props, 'control' | 'children'>) {
  if (form.conflict) {
    return (
      <AttentionCard message={form.conflict.message}>
        <Row>
          <Button grow compact kind="secondary" label="Discard mine" onPress={form.reset} />
          <Button grow compact label="Keep mine" onPress={form.keepMine} />
        </Row>
      </AttentionCard>
    );
  }
  const hasErrors = form.faulty.length > 0;
  const status = hasErrors ? `To save, correct ${listOf(form.faulty)}.` : form.isDirty && effect;
  return (
    <>
      {!hasErrors && <Notice message={form.message} />}
      {form.isSaved && <Notice mood="good" message="Saved, and posted in Activity." />}
      {problem && <Notice {...problem} />}
      {status && !problem?.message ? (
        <Text variant="caption" tone={hasErrors ? 'bad' : 'accent'} aria-live="polite">
          {status}
        </Text>
      ) : null}
      <Row>
        {form.isDirty && <Button kind="secondary" label="Undo" onPress={form.reset} />}
        <Button grow online label="Save" disabled={!form.isDirty} busy={form.isBusy} onPress={form.submit} />
      </Row>
    </>
  );
}

export function SectionPage({ form, control, children, ...bar }: Props) {
  const lock = lockReason(control, form.league);
  const canEdit = form.canEdit(control);
  return (
    <Screen surface="light" footer={canEdit && <SaveBar form={form} {...bar} />}>
      <UnsavedChanges form={{ isDirty: canEdit && form.isDirty, isBusy: form.isBusy }} />
      {!canEdit && (
        <Notice
          mood="neutral"
          icon={lock ? 'lock-closed-outline' : 'eye-outline'}
          message={lock ?? 'Only the commissioner can change these rules.'}
        />
      )}
      {form.dropped.length > 0 && (
        <Notice
          mood="attention"
          message={`Your unsaved change to ${listOf(form.dropped)} was dropped, because you can no longer change it.`}
        />
      )}
      <Column gap={canEdit ? 'lg' : 'md'}>{children}</Column>
      {!lock && (
        <Text variant="detail" center>
          {LOCK_NOTES[locksAt(control)]}
        </Text>
      )}
    </Screen>
  );
}
