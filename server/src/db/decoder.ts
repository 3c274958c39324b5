import { z } from 'zod';

/**
 * Reads one kind of stored JSON. Its schema is the place to upgrade what an earlier release wrote:
 * give a new field a default, and never narrow an old one.
 */
export function decoder<Schema extends z.ZodType>(what: string, schema: Schema) {
  let compiled: Schema | undefined;
  return (json: string): z.output<Schema> => {
    const decoded = (compiled ??= z.compile(schema)).safeParse(JSON.parse(json));
    if (decoded.success) return decoded.data;
    throw new Error(`The stored ${what} could not be read. ${z.prettifyError(decoded.error)}`);
  };
}
