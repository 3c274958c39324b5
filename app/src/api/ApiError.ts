import type { Refusal } from '@fcl/core/refusal';

export class ApiError extends Error implements Refusal {
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    /** `refused`: the server said no. `failed`: it broke. `slow` and `offline`: no answer came. */
    readonly kind: 'refused' | 'failed' | 'slow' | 'offline',
    { code, message, fields }: Refusal,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}
