import type { ServerQuery } from '@/api/queries';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { startTransition, useCallback, useState } from 'react';

/** Like `useIsFocused`, but a screen that is left is drawn again only after the one that replaces it. */
export function useIsInView(): boolean {
  const [isInView, setIsInView] = useState(useNavigation().isFocused);
  useFocusEffect(
    useCallback(() => {
      setIsInView(true);
      return () => startTransition(() => setIsInView(false));
    }, []),
  );
  return isInView;
}

/** Saved data at once, then fresh. Only the screen in view reloads; the others do when they regain focus. */
export function useServerData<Data>(query: ServerQuery<Data>) {
  return useQuery({ ...query, subscribed: useIsInView() });
}
