import type { ColumnDefinitionBuilder as Column } from 'kysely';

/** Booleans, times and JSON are stored as 0/1, epoch milliseconds and text: both dialects agree on those. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export const primaryKey = (column: Column) => column.notNull().primaryKey();
export const required = (column: Column) => column.notNull();
export const counter = (column: Column) => column.notNull().defaultTo(0);
/** A reference to the row that this one is deleted with. */
export const partOf = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');
