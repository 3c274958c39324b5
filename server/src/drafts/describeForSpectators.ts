import { includedFranchises } from '@fcl/core/league/sizes';
import type { SpectatorRoom } from '@fcl/core/protocol/bigScreen';
import type { Db } from '@fcl/server/db/database';
import { loadRealTeams } from '@fcl/server/tournaments/tournament';
import QRCode from 'qrcode';
import type { Room } from './room/room';

async function describeInvite(origin: string, code: string) {
  const link = `${origin}/join/${code}`;
  return { code, link, qrImage: await QRCode.toDataURL(link, { scale: 8, margin: 2 }) };
}

/** `origin` is where friends can reach this server. */
export async function describeForSpectators(db: Db, room: Room, origin: string): Promise<SpectatorRoom> {
  const { name, tournamentId, rules, teams } = room.seating;
  const { screen } = room.audience.spectators;
  const canJoin = room.state.status === 'pending' && teams.length < rules.teamCount;
  return {
    name,
    draftAt: rules.draftAt,
    teamCount: rules.teamCount,
    teams,
    isOrderSet: screen?.orderSource !== 'pending',
    realTeams: includedFranchises(await loadRealTeams(db, tournamentId), rules.excludedRealTeamIds),
    players: [...room.facts.pool.players],
    invite: screen?.showsInvite && canJoin ? await describeInvite(origin, screen.inviteCode) : null,
  };
}
