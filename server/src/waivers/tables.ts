export interface WaiverTables {}
