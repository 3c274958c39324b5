import { useMutation, useQueryClient } from '@tanstack/react-query';

/** A change on the server. Open screens reload before it counts as done, so they never show the old data. */
export function useAction<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
) {
  const queryClient = useQueryClient();
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: (input: Input) => send(input),
    async onSuccess(result) {
      await queryClient.invalidateQueries();
      onDone?.(result);
    },
    // A refusal often means that this screen was out of date.
    onError: () => void queryClient.invalidateQueries(),
  });
  return { run: (input: Input) => mutate(input), isBusy: isPending, isDone: isSuccess, error, reset };
}
