import type { AccountTables } from './tables/accounts';
import type { DraftTables } from './tables/drafts';
import type { LeagueTables } from './tables/leagues';
import type { MockTables } from './tables/mocks';
import type { RosterTables } from './tables/rosters';
import type { SignalTables } from './tables/signals';
import type { SourceTables } from './tables/sources';
import type { TournamentTables } from './tables/tournaments';
import type { TradeTables } from './tables/trades';
import type { WaiverTables } from './tables/waivers';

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
    SourceTables,
    MockTables {}
