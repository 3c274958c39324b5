import { listOf } from '@fcl/core/text/phrases';
import { activityRecorder } from './activity';

type OfTeam = { teamId: string };

const SUCCESSIONS = {
  commissioner: 'The commissioner handed over the role',
  operator: "The server's operator changed the commissioner",
  deletion: "The commissioner's account was deleted",
};
export type Succession = keyof typeof SUCCESSIONS;

export const recordMemberActivity = activityRecorder('members', {
  created: {
    title: 'League created',
    sentence: ({ teamId }: OfTeam, names) => `${names.team(teamId)} founded the league.`,
  },
  joined: {
    title: 'New team',
    sentence: ({ teamId }: OfTeam, names) => `${names.team(teamId)} joined the league.`,
  },
  left: {
    title: 'Team left',
    sentence: ({ teamId }: OfTeam, names) => `${names.team(teamId)} left the league.`,
  },
  removed: {
    title: 'Team removed',
    sentence: ({ teamId }: OfTeam, names) => `${names.team(teamId)} was removed by the commissioner.`,
  },
  renamed: {
    title: 'Team renamed',
    sentence: ({ teamId }: OfTeam, names) => `${names.team(teamId)} changed its name.`,
  },
  unmanaged: {
    title: 'Team unmanaged',
    sentence: ({ teamId }: OfTeam, names) =>
      `${names.team(teamId)} no longer has a manager. The commissioner sets its lineup.`,
  },
  botsSeated: {
    title: 'Bots seated',
    sentence: ({ teamIds }: { teamIds: string[] }, names) =>
      `The commissioner filled the league with ${listOf(teamIds.map(names.team))}.`,
  },
  commissionerChanged: {
    title: 'New commissioner',
    sentence: ({ teamId, by }: OfTeam & { by: Succession }, names) =>
      `${SUCCESSIONS[by]}: the manager of ${names.team(teamId)} now runs the league.`,
  },
  inviteReplaced: {
    title: 'New invite code',
    sentence: () => 'The commissioner replaced the invite code. The old one no longer works.',
  },
  loyaltyChosen: {
    title: 'Loyal franchise',
    sentence: (entry: OfTeam & { realTeamId: string | null; byCommissioner: boolean }, names) => {
      const franchise = entry.realTeamId ? names.realTeam(entry.realTeamId) : 'no franchise';
      return entry.byCommissioner
        ? `The commissioner set ${names.team(entry.teamId)} to back ${franchise}.`
        : `${names.team(entry.teamId)} now backs ${franchise}.`;
    },
  },
  loyaltyCleared: {
    title: 'Loyalty cleared',
    sentence: ({ teamId, realTeamId }: OfTeam & { realTeamId: string }, names) =>
      `${names.team(teamId)} no longer backs ${names.realTeam(realTeamId)}, which was excluded.`,
  },
});
