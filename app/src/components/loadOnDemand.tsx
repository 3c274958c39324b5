import { space } from '@/theme/tokens';
import { reloadAppAsync } from 'expo';
import { type ComponentType, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

/**
 * A component whose code a browser downloads when it is first drawn: `loadOnDemand(() => import('./Big'), 'Big')`.
 * React's `lazy` would hold its spinner for at least 300 ms, and crash the app when offline.
 */
export function loadOnDemand<Exports, Name extends keyof Exports>(load: () => Promise<Exports>, name: Name) {
  type Props = Exports[Name] extends ComponentType<infer Own> ? Own & object : never;
  let loaded: { Part: ComponentType<Props> } | undefined;

  return function OnDemand(props: Props) {
    const [outcome, setOutcome] = useState<typeof loaded | 'failed'>(loaded);
    useEffect(() => {
      if (outcome) return;
      load().then(
        (exports) => setOutcome((loaded = { Part: exports[name] as ComponentType<Props> })),
        () => setOutcome('failed'),
      );
    }, [outcome]);

    if (!outcome) return <Spinner />;
    if (outcome !== 'failed') return <outcome.Part {...props} />;
    // An upgraded server no longer has this version's code, so only a reload is sure to help.
    const retry = { label: 'Retry', online: true, onPress: () => void reloadAppAsync() };
    return (
      <View style={styles.failure}>
        <Notice message="This part of the app could not be loaded." action={retry} />
      </View>
    );
  };
}

const styles = StyleSheet.create({ failure: { padding: space.lg } });
