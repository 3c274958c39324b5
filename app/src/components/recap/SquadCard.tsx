import { Card } from '@/components/Card';
import type { RoomNames } from '@/components/draft/roomContext';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { ROLE_LABELS } from '@/format/cricket';
import type { RecapSquad } from '@fcl/core/draft/recap';
import { AUCTION_BUDGET } from '@fcl/core/protocol/constants';
import { roleSchema } from '@fcl/core/protocol/cricket';
import { countOf } from '@fcl/core/text/phrases';
import { useState } from 'react';
import { describeExpectation, SigningRow } from './SigningRow';

const describeRoles = ({ roles }: RecapSquad) =>
  roleSchema.options
    .filter((role) => roles[role] > 0)
    .map((role) => countOf(roles[role], ROLE_LABELS[role].toLowerCase()).replace(' ', '\u00A0'))
    .join(', ');

export function SquadCard({
  squad,
  names,
  isMine,
}: {
  squad: RecapSquad;
  names: RoomNames;
  isMine: boolean;
}) {
  const [isOpen, setIsOpen] = useState(isMine);
  return (
    <Card highlighted={isMine}>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row>
          <Column gap={0} grow>
            <Text variant="cardTitle">{names.teamName(squad.teamId)}</Text>
            {squad.spent > 0 && (
              <Text
                variant="caption"
                tone="accent"
                figures
              >{`Spent ${squad.spent} of ${AUCTION_BUDGET}`}</Text>
            )}
            <Text variant="detail">{describeRoles(squad)}</Text>
          </Column>
          <Icon name={isOpen ? 'chevron-up-outline' : 'chevron-down-outline'} tone="muted" size={18} />
        </Row>
      </Tappable>
      {isOpen && (
        <Column gap={0}>
          {squad.signings.map((signing) => (
            <SigningRow
              key={signing.playerId}
              signing={signing}
              names={names}
              note={describeExpectation(signing)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}
