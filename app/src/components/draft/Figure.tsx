import { StyleSheet, View } from 'react-native';
import { Line } from './Line';

export function Figure({ label, value }: { label: string; value: string | number }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Line variant="cardTitle" figures>
        {value}
      </Line>
      <Line variant="caption">{label}</Line>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: 40, alignItems: 'flex-end' } });
