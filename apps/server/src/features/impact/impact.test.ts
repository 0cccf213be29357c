import { WEEK_MS } from '@recycling/core/time/periods';
import { expect, it } from 'vitest';

import { actionAt } from '../../../testing/client';
import { placeBin } from '../../../testing/sample-points';
import { useTestServer } from '../../../testing/test-server';

const server = useTestServer();

it('adds up verified actions across weeks, once each, with general waste as items only', async () => {
  const user = await server.signUp();
  const bin = await placeBin(server, {
    materials: ['plastic_pet', 'glass', 'general'],
  });
  const entry = (materialCode, quantity, at = bin) =>
    actionAt(at, { materialCode, quantity }, server.clock.now());
  const send = async (action) =>
    (await user.post('/actions', action)).body.status;

  const bottles = entry('plastic_pet', 2);
  expect(await send(bottles)).toBe('verified');
  await send(bottles);
  await send(entry('plastic_pet', 1));
  server.clock.advance(WEEK_MS);
  await Promise.all(
    [entry('glass', 20), entry('glass', 1), entry('general', 4)].map(send)
  );
  expect(await send(entry('glass', 5, { ...bin, lat: bin.lat + 0.01 }))).toBe(
    'rejected'
  );

  const { totals, weeks, byMaterial } = (await user.get('/impact')).body;
  expect(totals).toEqual({ items: 28, weightKg: 4.254, co2eKg: 1.44864 });
  expect(weeks.map(({ weightKg }) => weightKg)).toEqual([
    ...Array(10).fill(0),
    0.054,
    4.2,
  ]);
  expect(new Date(weeks[0].start).getUTCDay()).toBe(1);
  expect(byMaterial.map(({ code, items }) => [code, items])).toEqual([
    ['glass', 21],
    ['plastic_pet', 3],
    ['general', 4],
  ]);

  const stranger = await server.signUp();
  expect((await stranger.get('/impact')).body.totals.items).toBe(0);
  expect((await server.guest.get('/impact')).status).toBe(401);
});
