import { foldText } from '../text/search';
import { refuseTeamName } from './membership';

/** The managed team that joined first, whose manager succeeds a commissioner. */
export function longestStanding<Team extends { userId: string | null; joinedAt: number }>(
  teams: readonly Team[],
): Team | undefined {
  return teams.filter((team) => team.userId !== null).sort((a, b) => a.joinedAt - b.joinedAt)[0];
}

const wordsOf = (text: string) =>
  ` ${foldText(text)
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim()} `;

/** People name teams and leagues after themselves; such a name goes with the account, and any other stays. */
export function anonymousNames(
  { displayName, email }: { displayName: string | null; email: string },
  { teamName, leagueName }: { teamName: string; leagueName: string },
  otherTeams: readonly { name: string }[],
) {
  const personal = [displayName ?? email, email];
  let number = 1;
  while (refuseTeamName(`Team ${number}`, otherTeams)) number += 1;
  return {
    teamName: personal.some((text) => foldText(teamName).includes(foldText(text)))
      ? `Team ${number}`
      : teamName,
    // The league's name is everyone's, so Ben does not take "Bengal Tigers" with him.
    leagueName: personal.some((text) => wordsOf(leagueName).includes(wordsOf(text)))
      ? 'Our League'
      : leagueName,
  };
}
