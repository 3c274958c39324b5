import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const SHARED_INPUTS = ['core/src', 'package.json', 'package-lock.json'];

export function isStale(output: string, inputs: string[]): boolean {
  const builtAt = statSync(output, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return [...SHARED_INPUTS, ...inputs]
    .flatMap(pathsUnder)
    .some((path) => !path.includes('.test.') && statSync(path).mtimeMs > builtAt);
}

export function pathsUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return [path, ...readdirSync(path, { recursive: true, encoding: 'utf8' }).map((name) => join(path, name))];
}

export const hashOf = (content: Buffer | string) => createHash('md5').update(content).digest('hex');
