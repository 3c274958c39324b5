import { formatTime } from './time';

const NOON_IN_JULY = Date.UTC(2027, 6, 1, 12);

beforeAll(() => {
  // As on Hermes, in a phone that is set to India.
  for (const lacking of ['supportedValuesOf', 'Locale', 'PluralRules', 'ListFormat']) delete Intl[lacking];
  Intl.DateTimeFormat = () => ({ resolvedOptions: () => ({ timeZone: 'Asia/Calcutta' }) });
  jest.requireActual('./intlPolyfills');
});

test('a phone offers every time zone, and can tell the time in each', () => {
  const zones = Intl.supportedValuesOf('timeZone');
  expect(zones.length).toBeGreaterThan(400);
  expect(zones).toEqual(expect.arrayContaining(['America/Guyana', 'Pacific/Port_Moresby']));
  for (const zone of zones) expect(formatTime(NOON_IN_JULY, zone)).toMatch(/^\d\d:(00|30|45)$/);
});

test.each([
  ['Asia/Kathmandu', '17:45'],
  ['Europe/London', '13:00'],
  ['America/St_Johns', '09:30'],
  ['UTC', '12:00'],
])('noon in July is, in %s, %s', (zone, time) => {
  expect(formatTime(NOON_IN_JULY, zone)).toBe(time);
});

test("the phone's own zone is still known", () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toMatch(/^Asia\/(Kolkata|Calcutta)$/);
});
