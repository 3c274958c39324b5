import { instructionsQuery, saveInstructions } from '@/services/drafts';
import { useDraft } from '@/stores/draft';
import { type Instructions, NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useRoom } from './roomContext';

export type InstructionsChange = (current: Instructions) => Partial<Instructions>;

interface Save {
  seen: Instructions;
  changed: Instructions;
  /** What the server is known to hold, shared by saves that overlap. */
  saved: { current: Instructions };
}

/** This user's private queue and limits, unless they are playing for another team. The room's connection keeps them fresh. */
export function useInstructions(): Instructions {
  const { id, playsFor } = useRoom();
  const { data } = useQuery({ ...instructionsQuery(id), staleTime: Infinity });
  return (!playsFor && data) || NO_INSTRUCTIONS;
}

/** Shows a change at once and saves it in order. If the save fails, the room says so and shows what is saved. */
export function useChangeInstructions(): (change: InstructionsChange) => void {
  const { id, playsFor } = useRoom();
  const queryClient = useQueryClient();
  const refuse = useDraft((draft) => draft.refuse);
  const { queryKey } = useMemo(() => instructionsQuery(id), [id]);
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id },
    async mutationFn({ seen, changed, saved }: Save) {
      saved.current = await saveInstructions(id, { ...changed, seen });
    },
    onError: ({ message }) => refuse(`That was not saved. ${message}`),
    onSettled(_result, _error, { saved }) {
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
      // A reload alone would fail wherever the save did, and leave the change looking saved.
      queryClient.setQueryData(queryKey, saved.current);
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  return useCallback(
    (change) => {
      if (playsFor)
        return refuse('A queue and limits are private to their manager. Switch to My team for yours.');
      const current = queryClient.getQueryData<Instructions>(queryKey);
      if (!current) return refuse('Your queue has not loaded yet. Try again in a moment.');
      const changed = { ...current, ...change(current) };
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, changed);
      const earlier = queryClient
        .getMutationCache()
        .find<void, Error, Save>({ mutationKey: queryKey, status: 'pending' });
      mutate({ seen: current, changed, saved: earlier?.state.variables?.saved ?? { current } });
    },
    [queryClient, queryKey, mutate, refuse, playsFor],
  );
}

export const setQueued =
  (playerId: string, isQueued: boolean): InstructionsChange =>
  ({ queue }) => ({
    queue: isQueued ? [...new Set([...queue, playerId])] : queue.filter((id) => id !== playerId),
  });
