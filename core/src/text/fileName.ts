import { wordsOf } from './words';

/** Only a name's words are kept, so that it can hold no path. */
export const fileNameFor = (name: string, ending: string) =>
  [...wordsOf(name), ending].join('-').toLowerCase();
