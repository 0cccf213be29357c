import type { Page } from '@playwright/test';
import { HOUR_MS } from '@recycling/core/time/periods';

import { actionAt, type TestUser } from '../apps/server/testing/client';
import { expect, test } from './support/fixtures';
import { screenshot } from './support/screenshot';
import {
  button,
  expectTotal,
  shown,
  signInByMail,
  typeItem,
  verifyByLocation,
} from './support/steps';

const BIN = { lat: -41.2865, lng: 174.7762 };

test.beforeAll(async ({ server }) => {
  const neighbour = await server.signUp();
  const { status } = await neighbour.post('/points', {
    ...BIN,
    type: 'bin',
    materials: ['plastic_pet'],
  });
  expect(status).toBeLessThan(300);
});

test.beforeEach(({ standAt }) => standAt(BIN));

/** Sorts and verifies two bottles with no connection, and ends on Home. */
async function recycleOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await typeItem(page, 'water bottle');
  await verifyByLocation(page, 2);
  await expect(shown(page, 'Saved for later')).toBeVisible();
  await screenshot(page, 'pending');
  await button(page, 'Back to Home').click();
  await expect(shown(page, 'Waiting to be verified')).toBeVisible();
}

async function openHome(page: Page): Promise<void> {
  await page.goto('/', { waitUntil: 'networkidle' });
  await expectTotal(page, 0);
}

async function expectPaidOnce(page: Page, user: TestUser): Promise<void> {
  await expectTotal(page, 25);
  await expect(shown(page, 'Waiting to be verified')).toBeHidden();
  expect((await user.get('/ledger')).body.items).toMatchObject([{ delta: 25 }]);
}

test('acceptance 6: Offline queue', async ({ page, context, signIn }) => {
  const user = await signIn();
  await openHome(page);
  await recycleOffline(page);
  await expect(shown(page, /^Pending$/)).toBeVisible();
  await expectTotal(page, 0);
  await screenshot(page, 'home-pending');

  await context.setOffline(false);
  await expectPaidOnce(page, user);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app reopens offline on its cached data and pending action', async ({
    page,
    context,
    signIn,
  }) => {
    const user = await signIn();
    await openHome(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await recycleOffline(page);

    await page.reload();
    await expect(shown(page, 'Waiting to be verified')).toBeVisible();
    await expectTotal(page, 0);
    await context.setOffline(false);
    await expectPaidOnce(page, user);
  });
});

test('a reply lost after the server committed pays once', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.route('**/api/actions', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await page.goto('/');
  await typeItem(page, 'water bottle');
  await verifyByLocation(page, 2);
  await expect(shown(page, 'Saved for later')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  expect((await user.get('/me')).body.pointsTotal).toBe(25);

  await page.unroute('**/api/actions');
  await expect(shown(page, '+25 Points')).toBeVisible();
  await button(page, 'Back to Home').click();
  await expectPaidOnce(page, user);
});

test('the queue outlasts a 401, and waits while another account is signed in', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const owner = await server.signUp();
  const onThisPhone = await signIn(await server.signUp(owner));
  const other = await server.signUp();
  await openHome(page);
  await recycleOffline(page);
  await onThisPhone.post('/auth/sign-out');
  await context.setOffline(false);
  await expect(shown(page, 'Your session has ended')).toBeVisible();

  await signInByMail(page, server, other.email);
  await expect(shown(page, other.displayName)).toBeVisible();
  await expectTotal(page, 0);
  await expect(shown(page, 'Waiting to be verified')).toBeHidden();

  await page.evaluate(() => localStorage.removeItem('session'));
  await page.goto('/sign-in');
  await signInByMail(page, server, owner.email);
  await expectPaidOnce(page, owner);
  expect((await other.get('/actions')).body.items).toEqual([]);
});

test('a 49-hour-old entry is refused and holds up no other', async ({
  page,
  context,
  signIn,
}) => {
  const user = await signIn();
  await openHome(page);
  await recycleOffline(page);
  const stale = actionAt(
    BIN,
    { itemName: 'Old bottle' },
    new Date(Date.now() - 49 * HOUR_MS)
  );
  await page.evaluate(
    ([key, entry]) => localStorage.setItem(key!, entry!),
    [`queue\\${user.id}/${stale.clientId}`, JSON.stringify(stale)]
  );

  await context.setOffline(false);
  await expectPaidOnce(page, user);
  await expect(shown(page, 'It waited more than 48 hours')).toBeVisible();
  await screenshot(page, 'home-refused');
  await button(page, 'Dismiss').click();
  await expect(shown(page, 'Old bottle')).toBeHidden();
});
