import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/format/time';
import { colors, radius, space } from '@/theme/tokens';
import type { ActivityItem, ActivityTopic } from '@fcl/core/protocol/activity';
import { StyleSheet, View } from 'react-native';

const ICONS: Record<ActivityTopic, IconName> = {
  members: 'people-outline',
  rules: 'options-outline',
  draft: 'hammer-outline',
  waiver: 'person-add-outline',
  trade: 'swap-horizontal-outline',
  season: 'trophy-outline',
};

export function FeedRow({ item: { topic, title, message, at } }: { item: ActivityItem }) {
  return (
    <Card style={styles.row}>
      <View style={styles.disc}>
        <Icon name={ICONS[topic]} tone="heading" />
      </View>
      <Column gap={0} grow>
        <Text variant="label">{title}</Text>
        <Text variant="detail" tone="text">
          {message}
        </Text>
        <Text variant="caption" style={styles.time}>
          {formatDateTime(at)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.lilac,
  },
  time: { marginTop: space.xs },
});
