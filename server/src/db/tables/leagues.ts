import type { ActivityTopic } from '@fcl/core/protocol/activity';
import type { LeaguePhase } from '@fcl/core/protocol/leagueRules';
import type { OrderSource } from '@fcl/core/protocol/leagues';
import type { Flag } from '@fcl/server/db/columns';
import type { Generated } from 'kysely';

export interface LeagueTables {
  leagues: {
    id: string;
    tournamentId: string;
    commissionerId: string;
    name: string;
    /** The user who typed the name. Null stands for the present commissioner. */
    namedBy: string | null;
    inviteCode: string;
    /** JSON: `LeagueRules`. */
    rules: string;
    phase: LeaguePhase;
    orderSource: Generated<OrderSource>;
    /** JSON: the `SchedulePlan` by which periods follow the fixtures. Null once they are set by hand. */
    schedulePlan: string | null;
    /** A digest of the fixtures that the periods were last checked against. */
    fixturesKey: string | null;
    draftEndedAt: number | null;
    createdAt: number;
    /** Rises with every change to anything in the league. */
    version: Generated<number>;
    /** The time of its latest change, secret ones included. */
    changedAt: Generated<number>;
    /** The `matchesVersion` of its tournament when its winner was last checked. */
    titleVersion: Generated<number>;
  };
  teams: {
    id: string;
    leagueId: string;
    /** Null for an unmanaged team: a bot, a seat yet to be taken, or one whose manager has gone. */
    userId: string | null;
    name: string;
    /** Counts from 1. */
    draftSlot: number;
    loyalRealTeamId: string | null;
    /** The franchise that it backed until that was excluded; cleared by its next choice. */
    lostLoyaltyId: string | null;
    faabSpent: Generated<number>;
    joinedAt: number;
    /** The commissioner drafts for it by hand. An unmanaged team is otherwise drafted by a bot. */
    isInCare: Generated<Flag>;
    seatCode: string | null;
  };
  /** What a team, or the league, was called. Activity holds only the id, so the name goes with its author's account. */
  formerNames: { id: string; leagueId: string; teamId: string | null; userId: string | null; name: string };
  /** Teams that left before the draft, kept so that Activity can name them. */
  formerTeams: {
    id: string;
    leagueId: string;
    userId: string | null;
    name: string;
    /** The invite code at the time of a removal, which no longer admits this user. */
    barredCode: string | null;
  };
  periods: { id: string; leagueId: string; startAt: number; endAt: number };
  activity: {
    leagueId: string;
    id: string;
    at: number;
    topic: ActivityTopic;
    /** JSON: the entry's kind and details. */
    entry: string;
  };
}
