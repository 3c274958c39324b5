import type { FastifyInstance } from 'fastify';
import { forgetExpiredChore } from './accounts/forgetExpired';
import { followFixturesChore } from './fixtures/followFixtures';
import { checkDueSources } from './follow/checkSources';
import { isAddress } from './follow/sources';
import { endLeaguesChore } from './phases/endLeagues';
import { recheckTitlesChore } from './phases/recheckTitles';
import { ensurePracticeCup } from './practice/practiceCup';
import { selfPlayChore } from './practice/selfPlay';
import { advanceTournaments } from './tournaments/advanceTournaments';

/** What the passing of time brings about: first in the cricket, then in the leagues that follow it. */
export function addChores({ chores, context }: FastifyInstance): void {
  chores.add('forget expired sign-ins', forgetExpiredChore(context));
  chores.add('play practice and replayed matches', selfPlayChore(context));
  // Apart, so that a slow site never holds up a scorer's folder.
  chores.add('follow sites', (stopping) => checkDueSources(context, isAddress, stopping));
  chores.add('follow folders', (stopping) =>
    checkDueSources(context, (place) => !isAddress(place), stopping),
  );
  chores.add('advance tournaments', () => advanceTournaments(context));
  chores.add('start the next Practice Cup', () => ensurePracticeCup(context));
  chores.add('follow fixtures', followFixturesChore(context));
  chores.add('run waivers and settle trades', () => context.catchUp({}));
  chores.add('end leagues', endLeaguesChore(context));
  chores.add('recheck titles', recheckTitlesChore(context));
}
