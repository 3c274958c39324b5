/** Only a name's words are kept, so that it can hold no path. */
export const fileNameFor = (name: string, ending: string) =>
  [...(name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), ending].join('-').toLowerCase();
