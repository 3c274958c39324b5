import type { ServerQuery } from '@/api/queries';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/** Saved data at once, then fresh. Only the screen in view reloads; the others do when they regain focus. */
export function useServerData<Data>(query: ServerQuery<Data>) {
  return useQuery({ ...query, subscribed: useIsFocused() });
}
