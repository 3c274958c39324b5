import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Surface } from '@/theme/surface';
import { radius, space } from '@/theme/tokens';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

interface Props {
  title: string;
  subline: string;
  children: ReactNode;
}

/** The frame of the screens before Home: logo, title and a white card. */
export function Welcome({ title, subline, children }: Props) {
  return (
    <Screen surface="dark">
      <Column style={styles.column}>
        <Image
          source={require('../../../assets/logo.png')}
          accessibilityLabel="A ball hitting the stumps"
          style={styles.logo}
        />
        <Text variant="title" role="heading" aria-level={1} center>
          {title}
        </Text>
        <Text variant="label" tone="accent" center>
          {subline}
        </Text>
        <Surface value="light">
          <Card style={styles.card}>{children}</Card>
        </Surface>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', marginVertical: 'auto' },
  logo: { width: 112, height: 112, alignSelf: 'center' },
  card: { gap: space.md, marginTop: space.md, padding: space.xl, borderRadius: radius.hero },
});
