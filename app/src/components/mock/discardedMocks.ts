import { queryClient } from '@/api/cache';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

// Kept in the saved cache, because a browser's history outlives the page.
const keyOf = (draftId: string) => [null, 'discarded', draftId];

export const noteDiscarded = (draftId: string) => void queryClient.setQueryData(keyOf(draftId), true);

/** Takes a discarded mock's screen out of the stack, so that Back never lands on it. */
export function useLeaveIfDiscarded(draftId: string): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isDiscarded = useQuery({ queryKey: keyOf(draftId), queryFn: skipToken }).data === true;
  useEffect(() => {
    if (!isDiscarded) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isDiscarded, navigation, key]);
}
