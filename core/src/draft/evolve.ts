import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { afterStart } from './begin';
import { lotAfterBid } from './bid';
import { afterCalled, afterSales } from './call';
import { afterClocksChanged, afterTimeAdded } from './changeClocks';
import { startClock } from './clock';
import { afterCorrected } from './correct';
import { lotAfterPass } from './pass';
import { afterPause, afterResume, changePause } from './pause';
import { afterReset } from './reset';
import { afterRevert } from './revert';
import { afterSeatChanged } from './seats';
import { afterAuto } from './setAuto';
import { afterNomination, afterPick } from './takeTurn';
import { changeTeam } from './teams';
import { afterBidVoided } from './voidBid';

/** The state after an event, on the server and in every client. Parts that it leaves alone keep their identity. */
export function evolve(state: DraftState, event: DraftEvent): DraftState {
  const { lot } = state;
  switch (event.type) {
    case 'bid':
      return startClock({ ...state, lot: lot && lotAfterBid(lot, event) }, event.at);
    case 'pass':
      return { ...state, lot: lot && lotAfterPass(lot, event.teamId) };
    case 'nominate':
      return afterNomination(state, event);
    case 'rtmOpen': {
      const rtm = { stage: event.stage, holderId: event.holderId, price: event.price };
      return startClock({ ...state, turn: state.turn + 1, lot: lot && { ...lot, rtm } }, event.at);
    }
    case 'pick':
      return afterPick(state, event);
    case 'start':
      return afterStart(state, event);
    case 'auto':
      return afterAuto(state, event);
    case 'botSeated':
      return {
        ...state,
        teams: changeTeam(state.teams, event.teamId, () => ({ isBot: true, missedTurns: 0 })),
      };
    case 'pause':
      return afterPause(state, event);
    case 'resumeScheduled':
      return changePause(state, { resumeAt: event.resumeAt });
    case 'hold':
      return changePause(state, { reason: 'commissioner', resumeAt: null });
    case 'resume':
      return afterResume(state, event.at);
    case 'revert':
      return afterRevert(state, event);
    case 'bidVoided':
      return afterBidVoided(state);
    case 'clocksChanged':
      return afterClocksChanged(state, event.clocks);
    case 'timeAdded':
      return afterTimeAdded(state, event.seconds);
    case 'reset':
      return afterReset(state);
    case 'seatChanged':
      return afterSeatChanged(state, event);
    case 'called':
      return afterCalled(state);
    case 'picksAdded':
      return afterSales(state, event.sales, event.at);
    case 'corrected':
      return afterCorrected(state, event.changes);
    case 'playersAdded':
      return state;
  }
}
