import { StyleSheet, Text } from 'react-native';

export function Announcer({ text }: { text: string }) {
  return (
    <Text role="log" aria-live="polite" style={styles.unseen}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
