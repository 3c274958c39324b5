import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Database } from 'better-sqlite3';
import { type CompiledQuery, type QueryResult, ValuesNode } from 'kysely';
import { SQLITE_THREAD_FILE } from '../packageFiles';

/** Fewer rows are stored sooner than another thread could be asked. */
export const BULK_ROWS = 16;
const SHARED_PRAGMAS = ['synchronous', 'secure_delete', 'busy_timeout'];

/** A second connection, started only under load, that stores bulk inserts without blocking the event loop. */
export class SqliteThread {
  private worker?: Worker;

  constructor(private readonly main: Database) {}

  accepts({ query }: CompiledQuery): boolean {
    if (query.kind !== 'InsertQueryNode' || !query.returning || !query.values) return false;
    const isBulk = ValuesNode.is(query.values) && query.values.values.length >= BULK_ROWS;
    return isBulk && !this.main.inTransaction && !this.main.memory;
  }

  /** Call it only while holding the main connection, so that the two never contend for the write lock. */
  async execute<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    this.worker ??= this.start();
    this.worker.postMessage({ sql, parameters });
    const [rows] = (await once(this.worker, 'message')) as [Row[]];
    return { rows };
  }

  async close(): Promise<void> {
    await this.worker?.terminate();
  }

  private start(): Worker {
    const pragmas = SHARED_PRAGMAS.map((name) => `${name} = ${this.main.pragma(name, { simple: true })}`);
    const worker = new Worker(SQLITE_THREAD_FILE, { workerData: { file: this.main.name, pragmas } });
    // A failed statement ends the thread, and the next starts another.
    return worker.once('error', () => (this.worker = undefined));
  }
}
