import { colors } from '@/theme/tokens';
import { ActivityIndicator, StyleSheet } from 'react-native';

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.gold} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: 40 } });
