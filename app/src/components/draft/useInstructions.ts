import { instructionsQuery, saveInstructions } from '@/services/drafts';
import { useDraft } from '@/stores/draft';
import { type Instructions, NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useRoom } from './roomContext';

export type InstructionsChange = (current: Instructions) => Partial<Instructions>;

/** This user's private queue and limits. The room's connection keeps them fresh. */
export function useInstructions(): Instructions {
  return useQuery({ ...instructionsQuery(useRoom().id), staleTime: Infinity }).data ?? NO_INSTRUCTIONS;
}

/** Shows a change at once and saves it in order. If the save fails, the room says so and shows what is saved. */
export function useChangeInstructions(): (change: InstructionsChange) => void {
  const { id } = useRoom();
  const queryClient = useQueryClient();
  const refuse = useDraft((draft) => draft.refuse);
  const { queryKey } = useMemo(() => instructionsQuery(id), [id]);
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id },
    mutationFn: (instructions: Instructions) => saveInstructions(id, instructions),
    onError: ({ message }) => refuse(`That was not saved. ${message}`),
    onSettled() {
      const isLastSave = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastSave) void queryClient.invalidateQueries({ queryKey });
    },
  });

  return useCallback(
    (change) => {
      const current = queryClient.getQueryData<Instructions>(queryKey);
      if (!current) return refuse('Your queue has not loaded yet. Try again in a moment.');
      const changed = { ...current, ...change(current) };
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, changed);
      mutate(changed);
    },
    [queryClient, queryKey, mutate, refuse],
  );
}

export const toggleQueued =
  (playerId: string): InstructionsChange =>
  ({ queue }) => ({
    queue: queue.includes(playerId) ? queue.filter((id) => id !== playerId) : [...queue, playerId],
  });

export const swapQueued =
  (oneId: string, otherId: string): InstructionsChange =>
  ({ queue }) => ({ queue: queue.map((id) => (id === oneId ? otherId : id === otherId ? oneId : id)) });

export type LimitList = 'ceilings' | 'matchLimits';

/** A null amount clears the limit. */
export const setLimit =
  (list: LimitList, playerId: string, amount: number | null): InstructionsChange =>
  (current) => {
    const others = current[list].filter((limit) => limit.playerId !== playerId);
    return { [list]: amount === null ? others : [...others, { playerId, amount }] };
  };
