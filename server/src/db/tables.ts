import type { AccountTables } from '../accounts/tables';
import type { DraftTables } from '../drafts/tables';
import type { LeagueTables } from '../leagues/tables';
import type { MockTables } from '../mocks/tables';
import type { RosterTables } from '../rosters/tables';
import type { SignalTables } from '../signals/tables';
import type { TournamentTables } from '../tournaments/tables';
import type { TradeTables } from '../trades/tables';
import type { WaiverTables } from '../waivers/tables';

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
