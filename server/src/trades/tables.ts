export interface TradeTables {}
