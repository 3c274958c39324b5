import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';

// Browsers offer no wake lock over plain http. The room works without one.
const doWithout = () => undefined;

export function useStayAwake(isWanted: boolean): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return;
      const hold = () => void activateKeepAwakeAsync(tag).catch(doWithout);
      hold();
      // A browser lets go of the lock whenever its tab is hidden.
      const returns = AppState.addEventListener('change', (status) => status === 'active' && hold());
      return () => {
        returns.remove();
        deactivateKeepAwake(tag).catch(doWithout);
      };
    }, [isWanted, tag]),
  );
}
