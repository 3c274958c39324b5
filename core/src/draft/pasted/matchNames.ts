import type { DraftPool } from '@fcl/core/draft/room';
import type { RealTeam } from '@fcl/core/protocol/cricket';
import type { RoomTeam } from '@fcl/core/protocol/draftRoom';
import type { Sale } from '@fcl/core/protocol/draftState';
import { lettersOf } from '@fcl/core/text/words';
import { playersNamed } from '@fcl/core/tournament/playersNamed';
import type { TypedSale } from './readSales';

export interface Cast {
  pool: DraftPool;
  teams: readonly Pick<RoomTeam, 'id' | 'name' | 'managerName'>[];
  realTeams: readonly Pick<RealTeam, 'id' | 'name' | 'shortCode'>[];
}

/** A name that fits several, or none. A team is asked about once, and a player in each row that names him. */
export interface Question {
  key: string;
  about: 'player' | 'team';
  row: number;
  typed: string;
  fittingIds: string[];
}

/** By a question's key: the id that was meant, or null to leave out the rows. */
export type Answers = Readonly<Record<string, string | null | undefined>>;
export type RowSale = Sale & { row: number };

function teamsNamed(teams: Cast['teams'], typed: string) {
  const isLike = (name: string | null) =>
    name === typed || (!!lettersOf(typed) && lettersOf(name ?? '') === lettersOf(typed));
  const exact = teams.filter(({ name }) => name === typed);
  return exact.length > 0
    ? exact
    : teams.filter(({ name, managerName }) => isLike(name) || isLike(managerName));
}

/** For each row, whom its player and its team could be. */
export function askAbout(typed: readonly TypedSale[], { pool, teams, realTeams }: Cast) {
  const findPlayers = playersNamed(pool.players);
  return typed.map((sale) => {
    const { row } = sale;
    const franchise = realTeams.find(({ name, shortCode }) =>
      [name, shortCode].some((each) => lettersOf(each) === lettersOf(sale.franchise)),
    );
    const namesakes = findPlayers(sale.player);
    const ofFranchise = namesakes.filter(({ realTeamId }) => realTeamId === franchise?.id);
    const ask = (about: Question['about'], key: string, fitting: readonly { id: string }[]): Question => ({
      key: `${about} ${key}`,
      about,
      row,
      typed: sale[about],
      fittingIds: fitting.map(({ id }) => id),
    });
    return {
      ...sale,
      player: ask('player', `${row} ${sale.player}`, ofFranchise.length > 0 ? ofFranchise : namesakes),
      team: ask('team', sale.team.toLowerCase(), teamsNamed(teams, sale.team)),
    };
  });
}

/** The rows that are clear, and every question that the others raise, answered or not. */
export function matchNames(rows: ReturnType<typeof askAbout>, answers: Answers) {
  const questions = new Map<string, Question>();
  function idFor(question: Question) {
    if (question.fittingIds.length === 1) return question.fittingIds[0];
    if (!questions.has(question.key)) questions.set(question.key, question);
    return answers[question.key];
  }
  const sales = rows.flatMap(({ row, price, viaRtm, player, team }): RowSale[] => {
    const teamId = idFor(team);
    const playerId = teamId === null ? null : idFor(player);
    return teamId && playerId ? [{ row, teamId, playerId, price, viaRtm }] : [];
  });
  return { sales, questions: [...questions.values()] };
}
