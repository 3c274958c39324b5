import { teamTags } from './teamTags';

test('teams with the same initials are told apart by how they start, and only then by slot', () => {
  const names = ['Cover Drives', 'Slog Bot', 'Scoop Bot', 'Mumbai Stars', 'Mumbai Sixers'];
  expect(teamTags(names)).toEqual(['CD', 'Slo', 'Sco', 'M4', 'M5']);
});
