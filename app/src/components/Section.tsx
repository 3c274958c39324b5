import { space } from '@/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, trailing, children }: Props) {
  return (
    <Column style={styles.section}>
      <Column gap={0}>
        <Row>
          <Text variant="section" role="heading" aria-level={2} grow>
            {title}
          </Text>
          {trailing}
        </Row>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.xs } });
