import type { AnyCommand, CommandOf, Play } from '@fcl/core/protocol/draftCommands';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { answerRtm } from './answerRtm';
import { begin } from './begin';
import { bid } from './bid';
import { bidCeilings } from './bidCeilings';
import { addPicks, call, record } from './call';
import { addTime, setClocks } from './changeClocks';
import { correct } from './correct';
import { accept, type Decision, refuse } from './decision';
import { actFor, expire } from './expire';
import { pass } from './pass';
import { hold, pause, pauseForOutage, resume, scheduleResume } from './pause';
import { commissionerOnlyRefusal, lateRefusal, NO_SUCH_TEAM, staleRefusal, statusRefusal } from './refusals';
import { reset } from './reset';
import { revert } from './revert';
import type { Actor, Move, RoomFacts } from './room';
import { markPlayedFor, notInCareRefusal } from './seats';
import { setAuto } from './setAuto';
import { takeTurn } from './takeTurn';
import { findTeam } from './teams';
import { voidBid } from './voidBid';

type Control = Exclude<AnyCommand, Play | CommandOf<'setAuto' | 'playFor'>>;

/** The events that a command causes, or why it is refused. Changes nothing: `evolve` applies the events. */
export function decide(state: DraftState, { actor, command }: Move, now: number, room: RoomFacts): Decision {
  switch (command.type) {
    case 'bid':
    case 'pass':
    case 'pick':
    case 'nominate':
    case 'match':
    case 'raise':
    case 'decline':
      return (
        refuse(
          statusRefusal(state, 'live') ?? staleRefusal(state, command.turn) ?? lateRefusal(state, actor, now),
        ) ?? play(state, actor, command, now, room)
      );
    case 'playFor': {
      const { teamId, play: move } = command;
      return (
        refuse(commissionerOnlyRefusal(actor) ?? notInCareRefusal(findTeam(state, teamId))) ??
        markPlayedFor(decide(state, { actor: { ...actor, teamId }, command: move }, now, room), teamId)
      );
    }
    case 'setAuto':
      return setAuto(state, { actor, command }, now, room.presentTeamIds);
    default:
      return (
        refuse(
          commissionerOnlyRefusal(actor) ?? ('turn' in command ? staleRefusal(state, command.turn) : null),
        ) ?? control(state, actor, command, now, room)
      );
  }
}

function play(state: DraftState, actor: Actor, command: Play, now: number, room: RoomFacts): Decision {
  const team = findTeam(state, actor.teamId);
  if (!team) return refuse(NO_SUCH_TEAM);
  switch (command.type) {
    case 'bid':
      return bid(state, team, command.amount, now, room.pool);
    case 'pass':
      return pass(state, team, now, room.pool);
    case 'pick':
    case 'nominate':
      return takeTurn(state, { team, command, madeBy: 'team' }, now, room.pool);
    case 'match':
    case 'raise':
    case 'decline':
      return answerRtm(state, team, command, now);
  }
}

function control(state: DraftState, actor: Actor, command: Control, now: number, room: RoomFacts): Decision {
  switch (command.type) {
    case 'begin':
      return begin(state, command, now, room.pool);
    case 'pause':
      return pause(state, now);
    case 'hold':
      return hold(state, now);
    case 'resume':
      return resume(state, actor, now);
    case 'revert':
      return revert(state, command.pickNo ?? state.picks.length, now);
    case 'voidBid':
      return voidBid(state, actor.teamId, now);
    case 'setClocks':
      return setClocks(state, command, now);
    case 'addTime':
      return addTime(state, command.seconds, now);
    case 'actFor':
      return actFor(state, now, room);
    case 'reset':
      return reset(state, now);
    case 'call':
      return call(state, now);
    case 'record':
      return record(state, command, now, room.pool);
    case 'addPicks':
      return addPicks(state, command, now, room.pool);
    case 'correct':
      return correct(state, command, now, room.pool);
    case 'expire':
      return refuse(statusRefusal(state, 'live')) ?? expire(state, now, room);
    case 'bidCeilings':
      return refuse(statusRefusal(state, 'live')) ?? bidCeilings(state, now, room);
    case 'outage':
      return pauseForOutage(state, now);
    case 'scheduleResume':
      return scheduleResume(state, now, room.presentTeamIds);
    case 'seatBot':
      return accept({ type: 'botSeated', at: now, teamId: command.teamId });
    case 'changeSeat':
      return accept({ ...command, type: 'seatChanged', at: now });
    case 'addPlayers':
      return accept({
        type: 'playersAdded',
        at: now,
        players: (room.latePlayers ?? []).map(({ id, name }) => ({ id, name })),
      });
  }
}
