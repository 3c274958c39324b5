import type { ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  subline?: string;
  leading?: ReactNode;
  /** A badge or an amount. */
  trailing?: ReactNode;
  /** Detail lines, then an action row. */
  children?: ReactNode;
  onPress?: () => void;
  highlighted?: boolean;
  /** The larger card that heads a screen. */
  hero?: boolean;
}

export function ListCard({ title, subline, leading, trailing, children, onPress, highlighted, hero }: Props) {
  return (
    <Card onPress={onPress} highlighted={highlighted}>
      <Row gap="md">
        {leading}
        <Column gap={0} grow>
          <Text variant={hero ? 'hero' : 'cardTitle'}>{title}</Text>
          {subline ? (
            <Text variant={hero ? 'label' : 'caption'} tone="accent">
              {subline}
            </Text>
          ) : null}
        </Column>
        {trailing}
        {onPress && <Icon name="chevron-forward-outline" tone="muted" size={18} />}
      </Row>
      {children}
    </Card>
  );
}
