import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const SHARED_INPUTS = ['core/src', 'package.json', 'package-lock.json'];
const COMPRESSIBLE = /\.(js|ttf|html|json)$/;

export async function buildServerBundle(): Promise<void> {
  if (!isStale('server/dist/fcl.js', ['server/src'])) return;
  console.error('Building the server…');
  rmSync('server/dist', { recursive: true, force: true });
  await build({
    entryPoints: ['server/src/cli/fcl.ts'],
    outdir: 'server/dist',
    bundle: true,
    // Each command then loads only the libraries that it uses.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
}

export function buildWebApp(): void {
  if (!isStale('app/dist/index.html.gz', ['app/src', 'app/assets', 'app/public', 'app/app.json'])) return;
  console.error('Building the web app…');
  execSync('npx expo export --platform web', {
    cwd: 'app',
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  for (const file of pathsUnder('app/dist').filter((path) => COMPRESSIBLE.test(path)))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}

function isStale(output: string, inputs: string[]): boolean {
  const builtAt = statSync(output, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return [...SHARED_INPUTS, ...inputs]
    .flatMap(pathsUnder)
    .some((path) => !path.includes('.test.') && statSync(path).mtimeMs > builtAt);
}

function pathsUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return [path, ...readdirSync(path, { recursive: true, encoding: 'utf8' }).map((name) => join(path, name))];
}
