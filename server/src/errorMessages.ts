export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** Runs `work`, naming the file or row in whatever it throws. */
export function at<Result>(place: string, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw new Error(`${place}: ${messageOf(error)}`, { cause: error });
  }
}
