import type { AccountTables } from '@fcl/server/accounts/tables';
import type { DraftTables } from '@fcl/server/drafts/tables';
import type { LeagueTables } from '@fcl/server/leagues/tables';
import type { MockTables } from '@fcl/server/mocks/tables';
import type { RosterTables } from '@fcl/server/rosters/tables';
import type { SignalTables } from '@fcl/server/signals/tables';
import type { TournamentTables } from '@fcl/server/tournaments/tables';
import type { TradeTables } from '@fcl/server/trades/tables';
import type { WaiverTables } from '@fcl/server/waivers/tables';

export interface Tables
  extends
    AccountTables,
    TournamentTables,
    LeagueTables,
    DraftTables,
    RosterTables,
    WaiverTables,
    TradeTables,
    SignalTables,
    MockTables {}
