import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const print = (program: string, ...words: string[]) =>
  spawnSync(program, words, { encoding: 'utf8', timeout: 2000 }).stdout ?? '';

/** How to read each system's routing table, and the line of a default route in it. */
const TABLES: Partial<Record<NodeJS.Platform, { read: () => string; line: RegExp }>> = {
  linux: {
    read: () => readFileSync('/proc/net/route', 'utf8'),
    line: /^(?<adapter>\S+)\s+0{8}(\s+\w+){4}\s+(?<metric>\d+)\s+0{8}/gm,
  },
  darwin: {
    read: () => print('netstat', '-rn', '-f', 'inet'),
    line: /^default\s+\S+\s+\S+[\s\d]+(?<adapter>\w+)/gm,
  },
  win32: {
    read: () => print('route', 'print', '-4'),
    line: /^\s*0\.0\.0\.0\s+0\.0\.0\.0\s+\S+\s+(?<adapter>[\d.]+)\s+(?<metric>\d+)/gm,
  },
};

/** The adapters that hold a default route, by name or by address, preferred first. Nothing is sent anywhere. */
export function defaultRouteAdapters(platform = process.platform, read = TABLES[platform]?.read): string[] {
  const table = TABLES[platform];
  if (!table || !read) return [];
  try {
    return [...read().matchAll(table.line)]
      .map(({ groups }) => ({ adapter: String(groups?.adapter), metric: Number(groups?.metric ?? 0) }))
      .sort((a, b) => a.metric - b.metric)
      .map(({ adapter }) => adapter);
  } catch {
    // A sandbox may hide the table; the addresses are then ranked without it.
    return [];
  }
}
