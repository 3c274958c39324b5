import { log } from '@fcl/server/log';
import { openContext } from '@fcl/server/openContext';
import { ON_POSTGRES, test } from '@fcl/server/testing/cluster';
import { eventually } from '@fcl/server/testing/eventually';
import { expect, vi } from 'vitest';
import { Outbox } from './outbox';

function listen({ context }, topic) {
  const heard = [];
  context.bus.subscribe(topic, (payload) => heard.push(payload));
  return heard;
}

test('a server hears all that a command published before it ended', async ({ startServer }) => {
  const server = await startServer();
  const heard = listen(server, 'leagueChanged');
  const command = await openContext(server.context.settings, 'command');
  const signals = Array.from({ length: 1000 }, (_, index) => ({ leagueId: `league-${index}` }));
  for (const signal of signals) command.bus.publish('leagueChanged', signal);
  await command.close();
  await eventually(() => heard).toEqual(signals);
});

test('each process hears a signal once, its sender too', ON_POSTGRES, async ({ startServer }) => {
  const [first, second] = [await startServer(), await startServer()];
  const [heardByFirst, heardBySecond] = [listen(first, 'leagueChanged'), listen(second, 'leagueChanged')];
  first.context.bus.publish('leagueChanged', { leagueId: 'there' });
  await eventually(() => heardBySecond).toHaveLength(1);
  second.context.bus.publish('leagueChanged', { leagueId: 'back' });
  await eventually(() => heardByFirst).toEqual([{ leagueId: 'there' }, { leagueId: 'back' }]);
});

test('a signal too long to send makes the others reread everything', ON_POSTGRES, async ({ startServer }) => {
  const [first, second] = [await startServer(), await startServer()];
  const missed = listen(second, 'signalsMissed');
  first.context.bus.tellOthers('leagueChanged', { leagueId: 'x'.repeat(9000) });
  await eventually(() => missed).toHaveLength(1);
});

test('a listener that fails disturbs neither the publisher nor the next listener', async ({ server }) => {
  const errors = vi.spyOn(log, 'error').mockReturnValue();
  server.context.bus.subscribe('leagueChanged', () => {
    throw new Error('Broken');
  });
  const heard = listen(server, 'leagueChanged');
  server.context.bus.publish('leagueChanged', { leagueId: 'one' });
  expect([heard.length, errors.mock.calls.length]).toEqual([1, 1]);
  errors.mockRestore();
});

test('a failed batch is sent again, with the latest of each signal last', async () => {
  const sent = [];
  const send = vi.fn(async (batch) => void sent.push(batch));
  const outbox = new Outbox(send);
  send.mockImplementationOnce(async () => {
    outbox.add('here');
    throw new Error('No connection');
  });
  for (const signal of ['here', 'gone', 'gone']) outbox.add(signal);
  await eventually(() => sent).toEqual([['gone', 'here']]);
});
