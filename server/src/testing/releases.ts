import { fileURLToPath } from 'node:url';

export const RELEASES = ['1.0.0', '1.1.0'];

export const releaseFiles = (version: string) => ({
  database: new URL(`../db/releases/${version}.sqlite.gz`, import.meta.url),
  /** The same data, as that release's `fcl backup` wrote it. */
  backup: fileURLToPath(new URL(`../db/releases/${version}.backup.gz`, import.meta.url)),
  /** What that release answered from the database, to whom and when. */
  reading: new URL(`../db/releases/${version}.json.gz`, import.meta.url),
});

export async function readAnswers(url: string, token: string, paths: string[]) {
  const answers: Record<string, unknown> = {};
  for (const path of paths) {
    const response = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    answers[path] = await response.json();
  }
  return answers;
}
