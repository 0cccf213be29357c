import { expect, it } from 'vitest';

import { useTestServer } from '../../../testing/test-server';

const server = useTestServer();

it('describes the eleven materials for the country asked for, or else the caller’s', async () => {
  const { items } = (await server.guest.get('/materials?country=de')).body;
  expect(items).toHaveLength(11);
  expect(items[0]).toMatchObject({
    code: 'plastic_pet',
    binLabel: 'Packaging (Gelbe Tonne, Gelber Sack)',
    defaultItemKg: 0.018,
    generic: false,
  });

  const user = await server.signUp({ country: 'JP' });
  expect((await user.get('/materials')).body.items[0].prepSteps).toContain(
    'Take off the cap and the label.'
  );
  expect((await server.guest.get('/materials')).body.items[0]).toMatchObject({
    binLabel: 'Plastic recycling',
    generic: true,
  });
  expect((await server.guest.get('/materials?country=Germany')).status).toBe(
    400
  );
});
