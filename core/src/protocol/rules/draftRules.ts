import {
  BID_SECONDS,
  MAX_ROSTER,
  MAX_TEAMS,
  MIN_ROSTER,
  MIN_TEAMS,
  RTM_SECONDS,
} from '@fcl/core/protocol/constants';
import { id, instant, wholeNumber } from '@fcl/core/protocol/fields';
import { listOf } from '@fcl/core/text/phrases';
import { z } from 'zod';
import { choice, rule } from './declare';

export const DRAFT_TYPE_LABELS = { snake: 'Snake', auction: 'Auction' };
export const RTM_STYLE_LABELS = { match: 'Match', finalRaise: 'Final raise' };
export const RAISE_LABELS = { byOne: 'By 1', stepped: 'Stepped' };

const inSeconds = (seconds: number) => `${seconds} s`;

export const DRAFT_RULES = {
  teamCount: rule({
    label: 'Teams',
    schema: wholeNumber(MIN_TEAMS, MAX_TEAMS),
    locksAt: 'draft',
    word: String,
  }),
  draftType: rule({
    label: 'Draft type',
    ...choice(DRAFT_TYPE_LABELS),
    initial: undefined,
    locksAt: 'draft',
  }),
  draftAt: rule({ label: 'Draft date', schema: instant, locksAt: 'draft', word: (at, { time }) => time(at) }),
  pickSeconds: rule({ label: 'Pick timer', schema: wholeNumber(30, 300), locksAt: 'draft', word: inSeconds }),
  bidSeconds: rule({
    label: 'Bid clock',
    schema: wholeNumber(5, 30),
    initial: BID_SECONDS,
    locksAt: 'draft',
    word: inSeconds,
  }),
  rtmSeconds: rule({
    label: 'Right to Match clock',
    schema: wholeNumber(5, 30),
    initial: RTM_SECONDS,
    locksAt: 'draft',
    word: inSeconds,
  }),
  raises: rule({ label: 'Raises', ...choice(RAISE_LABELS), locksAt: 'draft' }),
  rosterSize: rule({
    label: 'Roster size',
    schema: wholeNumber(MIN_ROSTER, MAX_ROSTER),
    locksAt: 'draft',
    word: String,
  }),
  starters: rule({ label: 'Starters', schema: wholeNumber(1, MAX_ROSTER), locksAt: 'draft', word: String }),
  rtmCards: rule({
    label: 'RTM cards per team',
    schema: wholeNumber(0, 6),
    initial: 2,
    locksAt: 'draft',
    word: String,
  }),
  rtmStyle: rule({ label: 'RTM style', ...choice(RTM_STYLE_LABELS), locksAt: 'draft' }),
  excludedRealTeamIds: rule({
    label: 'Excluded franchises',
    schema: z.array(id).max(64),
    initial: [],
    locksAt: 'draft',
    word: (ids, { realTeam }) => listOf(ids.map(realTeam).sort()) || 'None',
    tidy: (ids) => [...new Set(ids)].sort(),
  }),
};
