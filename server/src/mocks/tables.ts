export interface MockTables {}
