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
    details: { teamId: id, formerNameId: id.optional(), byCommissioner: z.boolean().optional() },
    sentence({ teamId, formerNameId, byCommissioner }, names) {
      const change = byCommissioner ? 'was renamed by the commissioner' : 'changed its name';
      return `${names.team(teamId)} ${change}.${names.formerly(formerNameId)}`;
    },
  },
  seatAdded: {
    title: 'New team',
    details: { teamId: id },
    sentence: ({ teamId }, names) =>
      `The commissioner added ${names.team(teamId)}, which has no manager yet.`,
  },
  seatOffered: {
    title: 'Seat link made',
    details: { teamId: id },
    sentence: ({ teamId }, names) =>
      `The commissioner made a link that hands ${names.team(teamId)} to a friend.`,
  },
  seatTaken: {
    title: 'New manager',
    details: { teamId: id },
    sentence: ({ teamId }, names) => `${names.team(teamId)} has a new manager.`,
  },
  managerGone: {
    title: 'No manager',
    details: { teamId: id, how: z.enum(['left', 'removed']) },
    sentence: ({ teamId, how }, names) =>
      `The manager of ${names.team(teamId)} ${how === 'left' ? 'left' : 'was removed by the commissioner'}. The team stays.`,
  },
  careChanged: {
    title: "In the commissioner's care",
    details: { teamId: id, on: z.boolean() },
    sentence: ({ teamId, on }, names) =>
      `The commissioner ${on ? 'now' : 'no longer'} drafts for ${names.team(teamId)}.`,
  },
  unmanaged: {
    title: 'No manager',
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
