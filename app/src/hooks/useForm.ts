import type { Refusal } from '@fcl/core/refusal';
import { useState } from 'react';
import type { z } from 'zod';
import { useAction } from './useAction';

type Errors = Record<string, string | undefined>;
type TextKey<Values> = { [Key in keyof Values]: Values[Key] extends string ? Key : never }[keyof Values];

interface Options<Values, Parsed, Result> {
  /** The form follows these until its first edit, and again after a save. */
  initial: Values;
  schema: z.ZodType<Parsed>;
  /** A rule from core, asked once the schema has passed. */
  check?: (parsed: Parsed) => Refusal | null;
  send: (parsed: Parsed) => Promise<Result>;
  onDone?: (result: Result) => void;
}

/** A form's values, and its errors by field, whether the schema, a rule or the server found them. */
export function useForm<Values extends object, Parsed, Result>(options: Options<Values, Parsed, Result>) {
  const { initial, schema, check, send, onDone } = options;
  const [edit, setEdit] = useState<{ from: Values; to: Values } | null>(null);
  const [refusal, setRefusal] = useState<Pick<Refusal, 'message' | 'fields'> | null>(null);
  const [mended, setMended] = useState<string[]>([]);
  const save = useAction(send, (result) => {
    setEdit(null);
    onDone?.(result);
  });

  const values = edit?.to ?? initial;
  const isDirty = edit !== null && JSON.stringify(edit.from) !== JSON.stringify(edit.to);
  const problem = refusal ?? save.error;
  const faults = Object.entries(problem?.fields ?? {}).filter(([path]) => fieldOf(path) in values);
  const errors: Errors = {};
  for (const [path, message] of faults) {
    if (mended.includes(fieldOf(path))) continue;
    errors[path] = message;
    errors[fieldOf(path)] ??= message;
  }

  function set(changes: Partial<Values>) {
    setEdit((last) => ({ from: last?.from ?? initial, to: { ...(last?.to ?? initial), ...changes } }));
    setMended((fields) => [...new Set([...fields, ...Object.keys(changes)])]);
  }

  function submit() {
    if (save.isBusy) return;
    const parsed = schema.safeParse(values);
    const refused = parsed.success ? (check?.(parsed.data) ?? null) : describeIssues(parsed.error);
    setRefusal(refused);
    setMended([]);
    if (parsed.success && !refused) save.run(parsed.data);
  }

  function reset() {
    setEdit(null);
    setRefusal(null);
    save.reset();
  }

  const field = <Key extends keyof Values & string>(key: Key) => ({
    value: values[key],
    error: errors[key],
    onChange: (value: Values[Key]) => set({ [key]: value as unknown } as Partial<Values>),
  });

  function text(key: TextKey<Values> & string) {
    const { value, error, onChange } = field(key);
    return { value: value as string, error, onChangeText: onChange as (text: string) => void };
  }

  return {
    values,
    errors,
    /** A failure that belongs to no field. */
    message: faults.length > 0 ? undefined : problem?.message,
    serverError: save.error,
    isDirty,
    isBusy: save.isBusy,
    isSaved: save.isDone && edit === null,
    /** Props for a control with `value` and `onChange`. */
    field,
    /** Props for a `TextField`. */
    text,
    set,
    submit,
    reset,
  };
}

const fieldOf = (path: string) => path.replace(/\..*/, '');

function describeIssues({ issues }: z.ZodError) {
  return {
    message: issues.map((issue) => issue.message).join(' '),
    // Reversed, so that a field's first issue is the one kept.
    fields: Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]).reverse()),
  };
}
