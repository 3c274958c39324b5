import type { RoomNames } from '@/components/draft/roomContext';
import { Column } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { Recap } from '@fcl/core/draft/recap';
import type { DraftRules } from '@fcl/core/protocol/draftState';
import { describeExpectation, SigningRow } from './SigningRow';

const LISTS = {
  auction: [
    { key: 'bestValue', title: 'Best value', hint: 'Furthest under the price suggested at the start.' },
    { key: 'dearest', title: 'Dearest buys', hint: 'The highest prices paid.' },
  ],
  snake: [
    { key: 'bestValue', title: 'Best value', hint: 'Taken furthest after their rank.' },
    { key: 'dearest', title: 'Boldest picks', hint: 'Taken furthest ahead of their rank.' },
  ],
} as const;

export function Highlights({ recap, rules, names }: { recap: Recap; rules: DraftRules; names: RoomNames }) {
  return LISTS[rules.draftType].map(({ key, title, hint }) => (
    <Section key={key} title={title} hint={hint}>
      <Column gap={0}>
        {recap[key].map((signing) => (
          <SigningRow
            key={signing.playerId}
            signing={signing}
            names={names}
            note={`${describeExpectation(signing)}\nto ${names.teamName(signing.teamId)}`}
          />
        ))}
        {recap[key].length === 0 && <Text>None in this draft.</Text>}
      </Column>
    </Section>
  ));
}
