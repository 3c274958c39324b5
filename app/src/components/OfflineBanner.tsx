import { useIsOnline } from '@/stores/connection';
import { colors, space } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <Row role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.red} />
      <Text variant="caption" color={colors.red}>
        Offline. Read-only until we reconnect.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.paleRed },
});
