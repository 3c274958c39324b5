/* eslint-disable @typescript-eslint/no-require-imports -- the device's zone must be read before these run */

// Hermes can neither list time zones nor give the offsets that @date-fns/tz asks for. These are its advice.
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

require('@formatjs/intl-locale/polyfill.js');
require('@formatjs/intl-pluralrules/polyfill.js');
require('@formatjs/intl-pluralrules/locale-data/en.js');
require('@formatjs/intl-datetimeformat/polyfill-force.js');
require('@formatjs/intl-datetimeformat/locale-data/en.js');
require('@formatjs/intl-datetimeformat/add-all-tz.js');
require('@formatjs/intl-supportedvaluesof/polyfill.js');

type Polyfilled = typeof import('@formatjs/intl-datetimeformat').DateTimeFormat;
try {
  (Intl.DateTimeFormat as unknown as Polyfilled).__setDefaultTimeZone(timeZone);
} catch {
  // A zone newer than this build: new leagues are offered UTC, and the device's own times stay right.
}
