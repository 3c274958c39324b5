import { randomUUID } from 'node:crypto';
import { listOf } from '@fcl/core/text/phrases';
import { findTeam, learnLabel, makeShortCode } from '@fcl/core/tournament/teamNames';
import type { Db } from '@fcl/server/db/database';
import type { MatchRow, RealTeamRow } from '@fcl/server/db/tables/tournaments';
import { requireWithinLimit } from './limits';
import { saveRows } from './saveRows';

/** A tournament's teams, found by whatever a file calls them. Changes stay in memory until saved. */
export class TeamDirectory {
  private readonly byLabel = new Map<string, RealTeamRow>();

  private constructor(
    private readonly tournamentId: string,
    readonly all: RealTeamRow[],
  ) {}

  static async load(db: Db, tournamentId: string): Promise<TeamDirectory> {
    const query = db.selectFrom('realTeams').selectAll().where('tournamentId', '=', tournamentId);
    return new TeamDirectory(tournamentId, await query.orderBy('name').execute());
  }

  get hasSquads(): boolean {
    return this.all.some((team) => team.hasSquadList);
  }

  find(label: string): RealTeamRow | undefined {
    const team = this.byLabel.get(label) ?? findTeam(label, this.all);
    if (team) this.byLabel.set(label, team);
    return team;
  }

  require(label: string): RealTeamRow {
    const team = this.find(label);
    if (team) return team;
    const known = listOf(this.all.map(({ name }) => name)) || 'none yet';
    throw new Error(
      `"${label}" is not one of this tournament's teams (${known}). ` +
        'Mend the spelling, or use "fcl team edit" or "fcl team add".',
    );
  }

  codeOf(realTeamId: string | null): string {
    return (realTeamId && this.find(realTeamId)?.shortCode) ?? 'TBA';
  }

  pairingOf({ homeId, awayId }: Pick<MatchRow, 'homeId' | 'awayId'>): string {
    return `${this.codeOf(homeId)} v ${this.codeOf(awayId)}`;
  }

  add(name: string, shortCode = makeShortCode(name, this.all)): RealTeamRow {
    const team = {
      id: randomUUID(),
      tournamentId: this.tournamentId,
      name,
      shortCode,
      hasSquadList: 0 as const,
    };
    requireWithinLimit('teams', this.all.push(team));
    return team;
  }

  findOrAdd(label: string): RealTeamRow {
    const team = this.find(label);
    return team ? Object.assign(team, learnLabel(team, label)) : this.add(label);
  }

  /** A side in a match. Once squads are loaded, an unknown name is more likely a slip than a new team. */
  findSide(label: string): RealTeamRow {
    if (this.hasSquads) this.require(label);
    return this.findOrAdd(label);
  }

  async save(tx: Db): Promise<void> {
    const codes = this.all.map(({ shortCode }) => shortCode);
    const shared = codes.find((code, index) => codes.indexOf(code) < index);
    if (shared) throw new Error(`Two teams cannot share the code ${shared}.`);
    await saveRows(tx, 'realTeams', this.all);
  }
}
