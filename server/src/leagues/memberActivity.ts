import { id } from '@fcl/core/protocol/fields';
import { listOf } from '@fcl/core/text/phrases';
import { z } from 'zod';
import { activityRecorder } from './activity';

const successionSchema = z.enum(['commissioner', 'operator', 'deletion']);
export type Succession = z.infer<typeof successionSchema>;

const SUCCESSIONS: Record<Succession, string> = {
  commissioner: 'The commissioner handed over the role',
  operator: "The server's operator changed the commissioner",
  deletion: "The commissioner's account was deleted",
};

export const recordMemberActivity = activityRecorder('members', {
  created: {
    title: 'League created',
    details: { teamId: id },
    sentence: ({ teamId }, names) => `${names.team(teamId)} founded the league.`,
  },
  joined: {
    title: 'New team',
    details: { teamId: id },
    sentence: ({ teamId }, names) => `${names.team(teamId)} joined the league.`,
  },
  left: {
    title: 'Team left',
    details: { teamId: id },
    sentence: ({ teamId }, names) => `${names.team(teamId)} left the league.`,
  },
  removed: {
    title: 'Team removed',
    details: { teamId: id },
    sentence: ({ teamId }, names) => `${names.team(teamId)} was removed by the commissioner.`,
  },
  renamed: {
    title: 'Team renamed',
    details: { teamId: id },
    sentence: ({ teamId }, names) => `${names.team(teamId)} changed its name.`,
  },
  unmanaged: {
    title: 'Team unmanaged',
    details: { teamId: id },
    sentence: ({ teamId }, names) =>
      `${names.team(teamId)} no longer has a manager. The commissioner sets its lineup.`,
  },
  botsSeated: {
    title: 'Bots seated',
    details: { teamIds: z.array(id) },
    sentence: ({ teamIds }, names) =>
      `The commissioner filled the league with ${listOf(teamIds.map(names.team))}.`,
  },
  commissionerChanged: {
    title: 'New commissioner',
    details: { teamId: id, by: successionSchema },
    sentence: ({ teamId, by }, names) =>
      `${SUCCESSIONS[by]}: the manager of ${names.team(teamId)} now runs the league.`,
  },
  inviteReplaced: {
    title: 'New invite code',
    details: {},
    sentence: () => 'The commissioner replaced the invite code. The old one no longer works.',
  },
  loyaltyChosen: {
    title: 'Loyal franchise',
    details: { teamId: id, realTeamId: id.nullable(), byCommissioner: z.boolean() },
    sentence: (entry, names) => {
      const franchise = entry.realTeamId ? names.realTeam(entry.realTeamId) : 'no franchise';
      return entry.byCommissioner
        ? `The commissioner set ${names.team(entry.teamId)} to back ${franchise}.`
        : `${names.team(entry.teamId)} now backs ${franchise}.`;
    },
  },
  loyaltyCleared: {
    title: 'Loyalty cleared',
    details: { teamId: id, realTeamId: id },
    sentence: ({ teamId, realTeamId }, names) =>
      `${names.team(teamId)} no longer backs ${names.realTeam(realTeamId)}, which was excluded.`,
  },
});
