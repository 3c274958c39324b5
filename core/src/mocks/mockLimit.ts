import type { Mock } from '@fcl/core/protocol/mocks';
import type { Refusal } from '@fcl/core/refusal';

export const MAX_MOCKS = 10;

export const isFinished = ({ picksLeft }: Mock) => picksLeft === 0;

/** At the limit, a new mock takes the place of the oldest that is finished and was not kept. */
export function mockToReplace(newestFirst: readonly Mock[]): Mock | undefined {
  if (newestFirst.length < MAX_MOCKS) return undefined;
  return newestFirst.filter((mock) => isFinished(mock) && !mock.isKept).at(-1);
}

export const anotherMockRefusal = (mockCount: number): Refusal | null =>
  mockCount >= MAX_MOCKS
    ? {
        code: 'tooManyMocks',
        message: `You can have ${MAX_MOCKS} mock drafts. Discard one to start another.`,
      }
    : null;
