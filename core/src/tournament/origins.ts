import type { Origin } from '@fcl/core/protocol/cricket';
import { lettersOf } from '@fcl/core/text/words';

const OVERSEAS = /^(y|yes|t|true|1|10|x|os?|(overseas|foreign|foreigner|international|import)(player)?)$/;
const HOME = /^(n|no|f|false|0|00|(home|local|domestic|indian)(player)?)$/;
const TICK = /[✈✓✔✅]/u;

/** The names of a country that do not simply begin with it, as "Indian" and "Pakistani" do. */
const OTHER_NAMES = [
  ['england', 'english', 'wales', 'welsh', 'british', 'uk', 'unitedkingdom'],
  ['westindies', 'westindian', 'windies', 'wi'],
  ['unitedstates', 'unitedstatesofamerica', 'usa', 'us', 'america', 'american'],
  ['unitedarabemirates', 'uae', 'emirati'],
  ['southafrica', 'sa', 'rsa'],
  ['newzealand', 'nz'],
  ['srilanka', 'sl'],
  ['ireland', 'irish'],
  ['scotland', 'scottish'],
  ['netherlands', 'thenetherlands', 'dutch', 'ned', 'holland'],
  ['canada', 'canadian'],
];

function countryKey(name: string): string {
  const letters = lettersOf(name);
  return OTHER_NAMES.find((names) => names.includes(letters))?.[0] ?? letters;
}

/** India, Indian and IND are one country. */
function isSameCountry(a: string, b: string): boolean {
  const [shorter = '', longer = ''] = [countryKey(a), countryKey(b)].sort((x, y) => x.length - y.length);
  return shorter.length >= 3 && longer.startsWith(shorter);
}

/** What a cell under "Overseas" says: Y or N, Overseas or Indian, a tick. */
export function readOriginMark(text: string): Origin | undefined {
  if (TICK.test(text) || OVERSEAS.test(lettersOf(text))) return 'overseas';
  return HOME.test(lettersOf(text)) ? 'home' : undefined;
}

/** The origin of someone of this nationality, in a tournament whose home is these countries. */
export function originOfNationality(nationality: string, homeCountries: readonly string[]): Origin {
  return homeCountries.some((country) => isSameCountry(nationality, country)) ? 'home' : 'overseas';
}
