import { z } from 'zod';
import { tournamentSchema } from './cricket';
import { endpoint } from './endpoint';
import { done, id, instant, leagueParams, typedText } from './fields';
import { INVITE_CODE_LENGTH, isSeatCode, tidyInviteCode } from './inviteCode';
import { leaguePhaseSchema, leagueRulesSchema } from './leagueRules';
import { periodSchema, schedulePlanSchema } from './schedule';

export const leagueNameSchema = typedText(3, 40);
export const teamNameSchema = typedText(2, 30);

const teamSchema = z.object({
  id,
  name: z.string(),
  isManaged: z
    .boolean()
    .describe('False for a bot, a seat that is yet to be taken, or a team whose manager has gone'),
  isInCare: z.boolean().describe('Whether the commissioner drafts for it by hand'),
  seatCode: z
    .string()
    .nullable()
    .describe('Hands this team to whoever joins with it. Given to the commissioner only'),
  managerName: z.string().nullable(),
  isCommissioner: z.boolean(),
  draftSlot: z.int().describe('Counts from 1'),
  loyalRealTeamId: id.nullable(),
  lostLoyaltyId: id.nullable().describe('The franchise that it backed until that was excluded'),
});
export type LeagueTeam = z.infer<typeof teamSchema>;

const orderSourceSchema = z
  .enum(['pending', 'rolled', 'arranged'])
  .describe('How the draft order was set; a pending one is rolled when the draft starts');
export type OrderSource = z.infer<typeof orderSourceSchema>;

const leagueBasics = z.object({
  id,
  name: z.string(),
  phase: leaguePhaseSchema,
  tournament: tournamentSchema,
  rules: leagueRulesSchema,
  draftId: id,
  myTeamId: id,
  isCommissioner: z.boolean(),
});

const leagueSummarySchema = leagueBasics.extend({
  myTeamName: z.string(),
  teamsJoined: z.int(),
  winnerNames: z.array(z.string()).describe('The teams that hold the title; none until the league ends'),
  myPlace: z.int().nullable().describe('Where my team finished, once the league has a winner'),
});
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;

const leagueDetailSchema = leagueBasics.extend({
  inviteCode: z.string().nullable().describe('Given to the commissioner only'),
  inviteOrigin: z.string().nullable().describe('Where friends can reach this server, if it knows'),
  teams: z.array(teamSchema).describe('In draft order'),
  orderSource: orderSourceSchema,
  periods: z.array(periodSchema),
  schedulePlan: schedulePlanSchema.nullable(),
  draftEndedAt: instant.nullable(),
  firstCountedMatchAt: instant.nullable(),
  now: instant.describe("The server's time, by which locks are judged"),
});
export type LeagueDetail = z.infer<typeof leagueDetailSchema>;

export const listLeagues = endpoint({
  method: 'GET',
  path: '/leagues',
  summary: 'My leagues, newest first',
  access: 'user',
  response: z.array(leagueSummarySchema),
});

export const newLeagueSchema = leagueRulesSchema
  .pick({ teamCount: true, draftType: true, pickSeconds: true, draftAt: true, timeZone: true })
  .extend({ tournamentId: id, name: leagueNameSchema, teamName: teamNameSchema });
export type NewLeague = z.infer<typeof newLeagueSchema>;

export const createLeague = endpoint({
  method: 'POST',
  path: '/leagues',
  summary: "Create a league, with its commissioner's team and a weekly schedule",
  access: 'user',
  body: newLeagueSchema,
  response: leagueParams,
});

export const joinLeague = endpoint({
  method: 'POST',
  path: '/leagues/join',
  summary: 'Join by invite code, or take over a team by its seat code; a member is simply given the league',
  access: 'user',
  body: z.object({
    code: z
      .string()
      .overwrite(tidyInviteCode)
      .refine(
        (code) => code.length === INVITE_CODE_LENGTH || isSeatCode(code),
        `An invite code has ${INVITE_CODE_LENGTH} characters.`,
      )
      .regex(/^[0-9A-Z]*$/, 'An invite code has only letters and digits.'),
    teamName: teamNameSchema,
  }),
  response: leagueParams,
});

export const previewInvite = endpoint({
  method: 'POST',
  path: '/leagues/invite',
  isRepeatable: true,
  summary: 'The league behind an invite code, or why it cannot be joined',
  access: 'user',
  body: joinLeague.body.pick({ code: true }),
  response: z.object({
    name: z.string(),
    tournament: tournamentSchema,
    teamsJoined: z.int(),
    rules: leagueRulesSchema.pick({ teamCount: true, draftType: true, draftAt: true }),
    joinedLeagueId: id.nullable().describe('Set if the caller already has a team there'),
    seat: z
      .object({
        teamName: z.string(),
        liveDraftId: id.nullable().describe('Set while the draft is under way'),
      })
      .nullable()
      .describe('The team that a seat code hands over'),
  }),
});

export const getLeague = endpoint({
  method: 'GET',
  path: '/leagues/:leagueId',
  summary: 'A league with its rules, teams and schedule',
  access: 'manager',
  params: leagueParams,
  response: leagueDetailSchema,
});

export const deleteLeague = endpoint({
  method: 'DELETE',
  path: '/leagues/:leagueId',
  summary: 'Delete a league and everything in it',
  access: 'commissioner',
  params: leagueParams,
  response: done,
});
