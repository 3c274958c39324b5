import type { TeamDirectory } from '@fcl/server/tournaments/teamDirectory';
import type { Outcome } from './importMatches';

const EXPLANATIONS: Record<Outcome['verdict'], string> = {
  recorded: 'recorded.',
  repeated: 'no change.',
  held: 'held back until it is replayed.',
  late: 'ignored, as it is older than what we have. To take it anyway, first run "fcl match void".',
  incomplete: 'ignored, as it lacks lines that we have. To remove a line, set its figures to 0.',
  closed: 'ignored, as you abandoned the match. "fcl match void" reopens it.',
};

export function describeOutcome({ match, verdict, unlinked }: Outcome, teams: TeamDirectory): string {
  const waiting = unlinked.length > 0 ? ` Waiting for "fcl link": ${unlinked.join(', ')}.` : '';
  return `Match ${match.number}, ${teams.pairingOf(match)}: ${EXPLANATIONS[verdict]}${waiting}`;
}
