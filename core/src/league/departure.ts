import { foldText } from '@fcl/core/text/search';
import { teamNameRefusal } from './membership';

/** The managed team that joined first, whose manager succeeds a commissioner. */
export function longestStanding<Team extends { userId: string | null; joinedAt: number }>(
  teams: readonly Team[],
): Team | undefined {
  return teams.filter((team) => team.userId !== null).sort((a, b) => a.joinedAt - b.joinedAt)[0];
}

const SHORTEST_TELLING_WORD = 3;

const spacedWords = (text: string) =>
  ` ${foldText(text)
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim()} `;

export interface Person {
  displayName: string | null;
  email: string;
}

/** Matches whole words: Chitra Rao is in "Chitra's Cup", and Ben is not in "Bengal Cup". */
export function mentions(text: string, { displayName, email }: Person): boolean {
  const name = displayName ?? email;
  const parts = spacedWords(displayName ?? '')
    .split(' ')
    .filter((word) => word.length >= SHORTEST_TELLING_WORD);
  return [name, email, ...parts].some((telling) => spacedWords(text).includes(spacedWords(telling)));
}

export function neutralTeamName(otherTeams: readonly { name: string }[]): string {
  let number = 1;
  while (teamNameRefusal(`Team ${number}`, otherTeams)) number += 1;
  return `Team ${number}`;
}

export const NEUTRAL_LEAGUE_NAME = 'Our League';
