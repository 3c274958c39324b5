import { distinctNames } from './distinctNames';

test('names that a narrow place would cut to the same letters show where they differ', () => {
  const names = [
    'Mumbai Mavericks Alpha',
    'Mumbai Mavericks Beta',
    'Cover Drives United',
    'Supercalifragil1',
    'Supercalifragil2',
  ];
  expect(distinctNames(names, 10)).toEqual([
    'Mum…Alpha',
    'Mum…Beta',
    'Cover Drives United',
    'Sup…l1',
    'Sup…l2',
  ]);
});

test('names that fit are left whole', () => {
  expect(distinctNames(['Bot 10', 'Bot 11'], 6)).toEqual(['Bot 10', 'Bot 11']);
});
