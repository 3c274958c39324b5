import { foldText } from '../text/search';
import { refuseTeamName } from './membership';

/** The managed team that joined first, whose manager succeeds a commissioner. */
export function longestStanding<Team extends { userId: string | null; joinedAt: number }>(
  teams: readonly Team[],
): Team | undefined {
  return teams.filter((team) => team.userId !== null).sort((a, b) => a.joinedAt - b.joinedAt)[0];
}

/** People name teams and leagues after themselves; such a name goes with the account, and any other stays. */
export function anonymousNames(
  { displayName, email }: { displayName: string | null; email: string },
  { teamName, leagueName }: { teamName: string; leagueName: string },
  otherTeams: readonly { name: string }[],
) {
  const isPersonal = (text: string) =>
    [displayName ?? email, email].some((personal) => foldText(text).includes(foldText(personal)));
  let number = 1;
  while (refuseTeamName(`Team ${number}`, otherTeams)) number += 1;
  return {
    teamName: isPersonal(teamName) ? `Team ${number}` : teamName,
    leagueName: isPersonal(leagueName) ? 'Our League' : leagueName,
  };
}
