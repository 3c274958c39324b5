import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

const ACTIONS = [
  { screen: 'CreateLeague', icon: 'add-circle-outline', label: 'Create League', hint: 'You set the rules' },
  { screen: 'JoinLeague', icon: 'enter-outline', label: 'Join League', hint: 'With an invite code' },
  { screen: 'MockDraft', icon: 'flash-outline', label: 'Mock Draft', hint: 'Practise against nine bots' },
] as const;

export function QuickActions() {
  const navigation = useNavigation();
  return (
    <Row wrap style={styles.tiles}>
      {ACTIONS.map(({ screen, icon, label, hint }) => (
        <Card key={screen} onPress={() => navigation.navigate(screen)} style={styles.tile}>
          <Icon name={icon} size={24} />
          <Column gap={0}>
            <Text variant="cardTitle">{label}</Text>
            <Text variant="detail">{hint}</Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 140, justifyContent: 'flex-start' },
});
