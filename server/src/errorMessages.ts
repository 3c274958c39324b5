const MAX_FAULTS_SHOWN = 20;

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** Runs `work`, naming the file or row in whatever it throws. */
export function at<Result>(place: string, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw new Error(`${place}: ${messageOf(error)}`, { cause: error });
  }
}

/** Gathers what is wrong with an input, so that it can all be mended in one go. */
export class Faults {
  private readonly placesByCause = new Map<string, string[]>();

  /** Runs `work`. If it throws, notes the cause and gives null. */
  at<Result>(place: string, work: () => Result): Result | null {
    try {
      return work();
    } catch (error) {
      this.add(place, error);
      return null;
    }
  }

  add(place: string, error: unknown): void {
    const places = this.placesByCause.get(messageOf(error)) ?? [];
    if (places.at(-1) !== place) places.push(place);
    this.placesByCause.set(messageOf(error), places);
  }

  throwIfAny(): void {
    const lines = [...this.placesByCause].map(
      ([cause, [first, ...rest]]) =>
        `${first}: ${cause}${rest.length > 0 ? ` (And ${rest.length} more like it.)` : ''}`,
    );
    const unshown = lines.splice(MAX_FAULTS_SHOWN);
    if (unshown.length > 0) lines.push(`There are ${unshown.length} more faults.`);
    if (lines.length > 0) throw new Error(lines.join('\n'));
  }
}
