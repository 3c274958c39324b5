// Plain JavaScript, since a thread loads its file as it is. See src/db/sqliteThread.ts.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const database = new Sqlite(workerData.file, { fileMustExist: true });
for (const pragma of workerData.pragmas) database.pragma(pragma);

parentPort.on('message', ({ sql, parameters }) =>
  parentPort.postMessage(database.prepare(sql).all(parameters)),
);
