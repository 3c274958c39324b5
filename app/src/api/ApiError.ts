import type { Refusal } from '@fcl/core/refusal';

export class ApiError extends Error implements Refusal {
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    /** `refused`: the server said no. `failed`: it broke, or is too busy. `slow` and `offline`: no answer came. */
    readonly kind: 'refused' | 'failed' | 'slow' | 'offline',
    { code, message, fields }: Refusal,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export const UNREACHABLE = {
  code: 'offline',
  message: 'The server cannot be reached. Check your connection and try again.',
};

/** A change that got no answer may have been stored all the same. */
export const UNCONFIRMED = {
  code: 'unconfirmed',
  message:
    'No answer came from the server, so that may or may not have been saved. It is safe to send again.',
};
