import { moveBy } from '@recycling/core/geo/position';

import { expect, test } from './support/fixtures';
import { screenshot } from './support/screenshot';

const HERE = { lat: 64.1466, lng: -21.9426 };

test('a guest sees points nearest first and filters them by material', async ({
  page,
  server,
  standAt,
}) => {
  const neighbour = await server.signUp();
  await neighbour.post('/points', {
    ...moveBy(HERE, 1200),
    name: 'Harbour bottle bank',
    type: 'bin',
    materials: ['glass'],
  });
  await neighbour.post('/points', {
    ...moveBy(HERE, 80),
    name: 'Library bins',
    type: 'bin',
    materials: ['paper', 'plastic_pet'],
  });
  await standAt(HERE);
  await page.goto('/map');
  const routes = page.getByRole('button', { name: /^Navigate to/ });
  await expect(routes.first()).toHaveAccessibleName('Navigate to Library bins');
  await expect(page.getByText('1.2 km · Unconfirmed · Glass')).toBeVisible();
  await screenshot(page, 'map');

  await page.getByRole('checkbox', { name: 'Glass' }).click();
  await expect(routes).toHaveCount(1);
  await expect(routes).toHaveAccessibleName('Navigate to Harbour bottle bank');
});
