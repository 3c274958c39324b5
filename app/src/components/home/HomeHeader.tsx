import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useNavigation } from '@react-navigation/native';

function greeting(): string {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader({ name }: { name?: string | null }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Column gap={0} grow>
        <Text variant="detail">{greeting()}</Text>
        <Text variant="hero" role="heading" aria-level={1}>
          {name}
        </Text>
      </Column>
      <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Row>
  );
}
