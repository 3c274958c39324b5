import { expect } from 'vitest';
import { test } from './testing/serverTest';

test('answers its health check, on the database of this test project', async ({ server, task }) => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ ok: true });
  expect(Boolean(server.context.settings.databaseUrl)).toBe(task.file.projectName === 'postgres');
});

test('describes its routes', async ({ server }) => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(paths).toHaveProperty('/health');
});

test('refuses an unknown address in the usual shape', async ({ server }) => {
  const response = await fetch(`${server.url}/nowhere`);
  expect([response.status, (await response.json()).code]).toEqual([404, 'notFound']);
});
