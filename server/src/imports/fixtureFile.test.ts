import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { workbook } from '@fcl/server/testing/workbook';
import { expect, test } from 'vitest';
import { readFixtureFile } from './fixtureFile';

const read = async (content, { name = 'fixtures.csv', zone } = {}) =>
  (await readFixtureFile(scratchFile(name, content), { zone })).rows;
const startsOf = async (...given) =>
  (await read(...given)).map(({ startAt }) => new Date(startAt).toISOString().slice(0, 16));
const onDates = (...dates) => ['Date,Home,Away', ...dates.map((date) => `"${date}",Hawks,Stars`)].join('\n');

test.each([
  '2027-03-28 19:30',
  '2027-03-28T14:00:00.000Z',
  '2027-03-28T15:00+01:00',
  '28/03/2027 19:30',
  '28.03.2027 19.30.00',
  '03/28/2027 7:30 PM',
  '28-Mar-27 7.30pm',
  'Sunday, 28th March 2027 at 14:00 GMT',
  'Mar 28, 2027, 7:30 p.m.',
  '46474.8125',
])('%s is read as 14:00 UTC, given India as the zone', async (start) => {
  expect(await startsOf(onDates(start), { zone: 'Asia/Kolkata' })).toEqual(['2027-03-28T14:00']);
});

test("a workbook's own dates and times are read in the zone given", async () => {
  const rows = [
    ['Date', 'Time', 'Match'],
    [46474, 0.8125, 'Hawks v Stars'],
    [46475.645833333, '', 'Stars v Hawks'],
  ];
  const starts = await startsOf(workbook(rows), { name: 'fixtures.xlsx', zone: 'Asia/Kolkata' });
  expect(starts).toEqual(['2027-03-28T14:00', '2027-03-29T10:00']);
});

test('a zone follows its clock changes', async () => {
  const starts = await startsOf(onDates('27/03/2027 14:00', '28/03/2027 14:00'), { zone: 'Europe/London' });
  expect(starts).toEqual(['2027-03-27T14:00', '2027-03-28T13:00']);
});

test.each([
  ['a heading', 'Date,Time (IST),Match\n28/03/2027,19:30,Hawks v Stars', undefined],
  ['a title', 'All times UTC+5:30\nDate,Time,Match\n28/03/2027,19:30,Hawks v Stars', undefined],
  ['its name', 'Date,Time,Match\n28/03/2027,19:30,Hawks v Stars', 'list-ist.csv'],
])('a file can name its zone in %s', async (_, content, name) => {
  expect(await startsOf(content, { name })).toEqual(['2027-03-28T14:00']);
});

test('a date that could be month first is said to be read day first, unless another date settles it', async () => {
  const notesOn = async (...dates) =>
    (await readFixtureFile(scratchFile('list.csv', onDates(...dates.map((date) => `${date} 14:00 UTC`)))))
      .notes;
  expect(await notesOn('03/04/2026')).toEqual([expect.stringContaining('"03/04/2026" is 3 April 2026')]);
  expect(await notesOn('03/04/2026', '13/04/2026')).toEqual([]);
  expect(await notesOn('03/04/2026', '03/14/2026')).toEqual([]);
});

test('dates are day first, and one with no time starts at 00:00 UTC in any zone', async () => {
  const starts = await startsOf(onDates('06/02/2027', '09/02/2027'), { zone: 'Asia/Kolkata' });
  expect(starts).toEqual(['2027-02-06T00:00', '2027-02-09T00:00']);
});

test('play-offs may have no teams yet, and a legend is not a match', async () => {
  const rows = await read(`Match #,Date,Match
1,2027-03-28,Royal Challengers vs Stars
Qualifier 2,2027-04-01,Stars v Winner of Eliminator
3,2027-04-02,Final
Key,Double header (3:30 PM),`);
  expect(rows).toMatchObject([
    { home: 'Royal Challengers', away: 'Stars', isPlayoff: false },
    { home: 'Stars', away: null, isPlayoff: true },
    { home: null, away: null, isPlayoff: true },
  ]);
});

test.each([
  [onDates('28/03/2027 19:30'), 'row 2: Nothing says which time zone "19:30" is in. Add --zone'],
  [onDates('02/06/2027', '02/09/2027'), 'could be day first or month first'],
  [onDates('28/03/2027', '31/04/2027'), 'row 3: "31/04/2027" is not a date'],
  [onDates('28 March'), 'row 2: "28 March" is not a date with a day, month and year'],
  [onDates('28/03/2027 25:00'), 'row 2: "25:00" is not a time'],
  [onDates('28/03/2027', '28/03/2027'), 'row 3: Hawks v Stars at that time is also in row 2.'],
  ['Date,Home,Away\n28/03/2027,Hawks,', 'row 2: One team is missing.'],
  ['Home,Away\nHawks,Stars', 'has no column for the date'],
])('faulty list %# is refused with its cause', async (content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

async function daysIn(season, ...dates) {
  const path = scratchFile('list.csv', onDates(...dates));
  const { rows } = await readFixtureFile(path, { zone: 'UTC', season: async () => season });
  return rows.map(({ startAt }) => new Date(startAt).toISOString().slice(0, 10));
}

test.each([
  ['2027', ['Oct-05', '5-Nov'], ['2027-10-05', '2027-11-05']],
  ['2027', ['Sun, 28th March', '5 Apr 19:30', '2026-12-31'], ['2027-03-28', '2027-04-05', '2026-12-31']],
  ['2027', ['03/28', '04/02'], ['2027-03-28', '2027-04-02']],
  ['2027/28', ['14 Dec', '29 Feb'], ['2027-12-14', '2028-02-29']],
])('in the season %s, %j take their years from it', async (season, dates, days) => {
  expect(await daysIn(season, ...dates)).toEqual(days);
});

test.each(['2027', 'Summer'])('the season "%s" gives no year to dates around New Year', async (season) => {
  await expect(daysIn(season, '14 Dec', '3 Jan')).rejects.toThrow('have no year');
});

test.each([
  'Match Center,Date,Time India (IST),Time UAE\nHawks Vs Stars,28 March 2027,7:30 PM,6:00 PM',
  'Date,Time (IST),Team,Team2\n2027-03-28,7.30 pm,Hawks,Stars',
  'teamOne,teamOneName,teamTwo,teamTwoName,matchDate,Time (IST)\n10,Hawks,8,Stars,03/28/2027,19:30',
])('the headings of list %# are known', async (content) => {
  expect(await read(content)).toMatchObject([
    { home: 'Hawks', away: 'Stars', startAt: Date.parse('2027-03-28T14:00Z') },
  ]);
});

test('a stage in place of the teams is a play-off, which waits until it has a date', async () => {
  const rows = await read('Date,Home,Away\nTBD,Qualifier-1,\n2027-04-02,Final,');
  expect(rows).toMatchObject([{ row: 3, home: null, away: null, isPlayoff: true }]);
});

test('matches with no time are said to start at midnight', async () => {
  const { notes } = await readFixtureFile(scratchFile('list.csv', onDates('2027-03-28')));
  expect(notes).toEqual(['With no time, a match starts at 00:00 UTC and lineups lock then: row 2.']);
});

test.each([
  ['Time (GMT)', '14:00', 'Asia/Kolkata', '2027-06-20T14:00'],
  ['Time (GMT)', '14:00', 'Europe/London', '2027-06-20T13:00'],
  ['Time (BST)', '14:00', 'Asia/Dhaka', '2027-06-20T08:00'],
  ['Time', '02:00 PM GMT / 07:30 PM LOCAL', 'Asia/Kolkata', '2027-06-20T14:00'],
  ['Time', '3:30', 'UTC', '2027-06-20T03:30'],
])('under "%s", %s with the zone %s is %s', async (heading, time, zone, start) => {
  expect(await startsOf(`Date,${heading},Match\n2027-06-20,${time},Hawks v Stars`, { zone })).toEqual([
    start,
  ]);
});

test('7:30 is refused as morning or evening, unless the list keeps a 24-hour clock', async () => {
  const zone = 'Asia/Kolkata';
  await expect(read(onDates('2027-06-20 7:30'), { zone })).rejects.toThrow('Add AM or PM');
  expect(await startsOf(onDates('2027-06-20 7:30', '2027-06-21 13:30'), { zone })).toContain(
    '2027-06-20T02:00',
  );
});

test.each(['20-24 June 2027', 'June 20th–24th, 2027', '20 Jun - 1 Jul 2027', 'Jun 20 - Jul 1, 2027'])(
  'a match over %s starts on its first day',
  async (days) => {
    expect(await startsOf(onDates(days))).toEqual(['2027-06-20T00:00']);
  },
);

test('a span of days into a new year is refused, as its one year could be either', async () => {
  await expect(read(onDates('30 Dec - 3 Jan 2027'))).rejects.toThrow('is not a date');
});

test('what stands around the two teams can mark a play-off, and is no part of their names', async () => {
  const rows = await read(
    'Date,Match Details\n2027-06-20,Hawks v Stars (D/N)\n2027-06-21,"Hawks v Stars, Final"',
  );
  expect(rows).toMatchObject([
    { away: 'Stars', isPlayoff: false },
    { away: 'Stars', isPlayoff: true },
  ]);
});

const TIMED = 'Date,Time,Home,Away\n2027-03-28,10:00,Hawks,Stars';
const UNTIMED = 'Date,Match\n2027-03-28,Hawks v Stars\n,Owls v Kites';

test.each([
  ['a later time', `${TIMED}\n,14:00,Owls,Kites\n,7:30 PM,Stars,Owls`, ['28T10:00', '28T14:00', '28T19:30']],
  [
    'its time merged too, before the next day',
    `${TIMED}\n,,Owls,Kites\n2027-03-29,10:00,Stars,Owls`,
    ['28T10:00', '28T10:00', '29T10:00'],
  ],
  [
    'no time, in a list that merges other days too',
    `${UNTIMED}\n2027-03-31,Stars v Owls\n,Kites v Hawks`,
    ['28T00:00', '28T00:00', '31T00:00', '31T00:00'],
  ],
  [
    'its zone merged too',
    'Date,Time,Zone,Match\n2027-03-28,15:30,IST,Hawks v Stars\n,19:30,,Owls v Kites',
    ['28T10:00', '28T14:00'],
  ],
  [
    'no teams, under another play-off',
    'Date,Time,Match\n2027-03-28,11:00,Semi-final\n,18:45,Final',
    ['28T11:00', '28T18:45'],
  ],
])('a match with a blank date and %s is on the day above', async (_, content, starts) => {
  const { rows, notes } = await readFixtureFile(scratchFile('list.csv', content), { zone: 'UTC' });
  expect(rows.map(({ startAt }) => new Date(startAt).toISOString().slice(8, 16))).toEqual(starts);
  expect(notes.join()).toContain('A blank date is read as that of the row above: row 3');
});

test.each([
  ['an earlier time', `${TIMED}\n,09:00,Owls,Kites\n2027-03-29,10:00,Stars,Owls`],
  ['a free day after it', `${UNTIMED}\n2027-03-30,Stars v Owls`],
  ['a team that is playing already', `${TIMED}\n,10:00,Owls,Stars\n2027-03-29,10:00,Stars,Owls`],
  ['no teams yet', `${TIMED}\n,19:30,TBA,TBA`],
  ['a question mark', `${TIMED}\n?,19:30,Owls,Kites`],
  [
    'only a date above it',
    'Date,Time,Home,Away\n2027-03-28,,,\n,19:30,Owls,Kites\n2027-03-29,10:00,Stars,Owls',
  ],
])('a match with no date and %s is refused', async (_, content) => {
  await expect(read(content, { zone: 'UTC' })).rejects.toThrow('row 3: The date is missing.');
});
