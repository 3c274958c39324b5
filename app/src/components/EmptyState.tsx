import { space } from '@/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={32} />
      <Text variant="cardTitle" center>
        {title}
      </Text>
      <Text variant="detail" center style={styles.hint}>
        {hint}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 28 },
  hint: { maxWidth: 420, marginBottom: space.xs },
});
