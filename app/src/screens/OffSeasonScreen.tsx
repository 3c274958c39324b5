import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { HomeHeader } from '../components/home/HomeHeader';
import { Screen } from '../components/Screen';

export function OffSeasonScreen({ name }: { name?: string | null }) {
  return (
    <Screen surface="dark">
      <HomeHeader name={name} />
      <View style={styles.middle}>
        <EmptyState
          icon="moon-outline"
          title="Off-season"
          hint="That's stumps. Fantasy Cricket League will return for the next season."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { marginVertical: 'auto' } });
