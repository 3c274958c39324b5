import { Option } from 'commander';

export const competitionOption = () =>
  new Option(
    '--competition <name>',
    'only this competition, or "men" or "women"; give it again for more',
  ).argParser((name, earlier: string[] | undefined) => [...(earlier ?? []), name]);
