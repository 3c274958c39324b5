import { foldText } from '@fcl/core/text/search';
import { teamNameRefusal } from './membership';

/** The managed team that joined first, whose manager succeeds a commissioner. */
export function longestStanding<Team extends { userId: string | null; joinedAt: number }>(
  teams: readonly Team[],
): Team | undefined {
  return teams.filter((team) => team.userId !== null).sort((a, b) => a.joinedAt - b.joinedAt)[0];
}

const spacedWords = (text: string) =>
  ` ${foldText(text)
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim()} `;

export interface Person {
  displayName: string | null;
  email: string;
}

const identifiersOf = ({ displayName, email }: Person) => [displayName ?? email, email];

/** Matches whole words, so that Ben does not take everyone's "Bengal Tigers" with him. */
export const mentions = (text: string, person: Person) =>
  identifiersOf(person).some((identifier) => spacedWords(text).includes(spacedWords(identifier)));

/** People name teams and leagues after themselves; such a name goes with the account, and any other stays. */
export function anonymousTeamName(person: Person, teamName: string, otherTeams: readonly { name: string }[]) {
  const isNamesake = identifiersOf(person).some((identifier) =>
    foldText(teamName).includes(foldText(identifier)),
  );
  let number = 1;
  while (teamNameRefusal(`Team ${number}`, otherTeams)) number += 1;
  return isNamesake ? `Team ${number}` : teamName;
}

export const anonymousLeagueName = (person: Person, name: string) =>
  mentions(name, person) ? 'Our League' : name;
