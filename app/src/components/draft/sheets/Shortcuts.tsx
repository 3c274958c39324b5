import { useChangeInstructions, useInstructions } from '@/components/draft/useInstructions';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsOnline } from '@/stores/connection';

const SHORTCUTS = [
  {
    name: 'passOutsidePlan',
    label: 'Pass on players outside my plan',
    hint: 'Anyone not in your queue or limits. You can still bid, and you keep Right to Match.',
  },
  {
    name: 'nominateFromQueue',
    label: 'Nominate from my queue at once',
    hint: 'The first in your queue, at 1.',
  },
] as const;

export function Shortcuts() {
  const instructions = useInstructions();
  const change = useChangeInstructions();
  const isOnline = useIsOnline();
  return (
    <Section title="A shorter night" hint="Private. Each takes a few seconds, as you would.">
      {SHORTCUTS.map(({ name, label, hint }) => (
        <SwitchRow
          key={name}
          isMove
          label={label}
          hint={hint}
          value={instructions[name] ?? false}
          disabled={!isOnline}
          onChange={(isOn) => change(() => ({ [name]: isOn }))}
        />
      ))}
    </Section>
  );
}
