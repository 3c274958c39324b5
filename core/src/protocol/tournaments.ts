import { z } from 'zod';
import { matchSchema, playerSchema, realTeamSchema, recordSchema, tournamentSchema } from './cricket';
import { endpoint } from './endpoint';
import { id } from './fields';

const tournamentParams = z.object({ tournamentId: id });

const squadPlayerSchema = playerSchema.extend({
  operatorRank: z.int().nullable(),
  past: recordSchema.nullable().describe('Totals from before this tournament'),
});
export type SquadPlayer = z.infer<typeof squadPlayerSchema>;

const countedRealTeamSchema = realTeamSchema.extend({ playerCount: z.int() });
export type CountedRealTeam = z.infer<typeof countedRealTeamSchema>;

const tournamentDetailSchema = z.object({
  tournament: tournamentSchema,
  realTeams: z.array(countedRealTeamSchema),
  matches: z.array(matchSchema),
});
export type TournamentDetail = z.infer<typeof tournamentDetailSchema>;

export const listTournaments = endpoint({
  method: 'GET',
  path: '/tournaments',
  summary: 'Every tournament, ended ones too; real ones come before practice',
  access: 'user',
  response: z.array(tournamentSchema),
});

export const getTournament = endpoint({
  method: 'GET',
  path: '/tournaments/:tournamentId',
  summary: 'A tournament with its teams and matches',
  access: 'user',
  params: tournamentParams,
  response: tournamentDetailSchema,
});

export const listTournamentPlayers = endpoint({
  method: 'GET',
  path: '/tournaments/:tournamentId/players',
  summary: "A tournament's players by name, with what their ranking is made from",
  access: 'user',
  params: tournamentParams,
  response: z.array(squadPlayerSchema),
});
