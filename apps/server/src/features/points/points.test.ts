import { moveBy } from '@recycling/core/geo/position';
import { expect, it } from 'vitest';

import { actionAt } from '../../../testing/client';
import { placeBin } from '../../../testing/sample-points';
import { useTestServer } from '../../../testing/test-server';
import { points } from './tables';

const server = useTestServer();
const BIN = { type: 'bin', materials: ['plastic_pet'] };
const read = async (path) => (await server.guest.get(path)).body;
const ids = ({ items }) => items.map(({ id }) => id);

it('refuses 0, 0 and a second point of a type within 15 m, even at once', async () => {
  const user = await server.signUp();
  const at = { lat: 10, lng: 10 };
  const add = (fields) => user.post('/points', { ...BIN, ...fields });
  const [first, second] = (
    await Promise.all([add(at), add(moveBy(at, 14))])
  ).sort((one, other) => one.status - other.status);
  expect(first.body.status).toBe('unconfirmed');
  expect(second).toMatchObject({
    status: 409,
    body: { pointId: first.body.id },
  });
  expect((await add({ ...at, type: 'drop_off' })).status).toBe(200);
  expect((await add(moveBy(first.body, 16))).status).toBe(200);
  expect((await add({ lat: 0, lng: 0 })).status).toBe(400);
});

it('finds points by true distance and by box across the antimeridian', async () => {
  const at = { lat: 70, lng: 179.999 };
  const north = await placeBin(server, moveBy(at, 900));
  const east = await placeBin(server, {
    ...moveBy(at, 600, 90),
    materials: ['glass'],
  });
  const nearest = '/points/nearest?lat=70&lng=179.999';
  expect(ids(await read(nearest))).toEqual([east.id, north.id]);
  expect(ids(await read(`${nearest}&material=paper`))).toEqual([north.id]);
  expect(ids(await read('/points?bbox=179,69,-179,71'))).toHaveLength(2);
  expect(ids(await read('/points?bbox=179,69,-179,71&type=drop_off'))).toEqual(
    []
  );
  for (const bbox of ['1,2,3', 'a,b,c,d', '1,5,2,4', ',,,'])
    expect((await server.guest.get(`/points?bbox=${bbox}`)).status).toBe(400);
});

it('clusters a crowded box, counting each point once', async () => {
  await server.services.db.insert(points).values(
    Array.from({ length: 625 }, (_, index) => ({
      ...BIN,
      name: 'Bin',
      source: 'osm',
      status: 'confirmed',
      lat: 20 + (index % 25) / 4,
      lng: 20 + Math.floor(index / 25) / 4,
    }))
  );
  const { items, clusters } = await read('/points?bbox=20,20,26,26');
  expect(items).toEqual([]);
  expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(625);
});

it('pays the author once after three confirmations, and hides after three reports', async () => {
  const author = await server.signUp();
  const others = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const at = { lat: 40, lng: 40 };
  const path = `/points/${(await author.post('/points', { ...BIN, ...at })).body.id}`;
  const confirm = (user, metres = 0) =>
    user.post(`${path}/confirm`, { ...moveBy(at, metres), accuracyM: 10 });
  expect((await confirm(author)).status).toBe(403);
  expect((await confirm(others[0], 101)).status).toBe(422);
  for (const user of [others[0], others[0], others[1]]) await confirm(user);
  expect(await read(path)).toMatchObject({
    status: 'unconfirmed',
    confirmations: 2,
  });
  await others[2].post('/actions', actionAt(at, {}, server.clock.now()));
  expect((await read(path)).status).toBe('confirmed');
  await confirm(others[2]);
  expect((await author.get('/me')).body.pointsTotal).toBe(20);

  for (const user of [others[0], others[0], others[1]])
    await user.post(`${path}/report`, {});
  expect((await read(path)).reports).toBe(2);
  await others[2].post(`${path}/report`, { reason: 'Gone' });
  expect(ids(await read('/points?bbox=39,39,41,41'))).toEqual([]);
});
