import path from 'node:path';

import { moveBy, type Position } from '@recycling/core/geo/position';

import { actionAt } from '../apps/server/testing/client';
import { lacksShared, SHARED_DIR } from '../apps/server/testing/needs';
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

const photo = (name: string): string => path.join(SHARED_DIR, 'photos', name);
const BOTTLE = photo('items/plastic_pet/trashnet-012.jpg');
const ROOM = photo('not-waste/houses-020.jpg');
const BOX_AT_BIN = photo('disposal/cardboard/amsterdam-001.jpg');

test('acceptance 1: New account, empty data', async ({ page, server }) => {
  await server.signUp({ displayName: 'Taken Name' });
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await screenshot(page, 'home-guest');
  await button(page, 'Sign in').click();
  await button(page, 'Send me a code').click();
  await expect(shown(page, 'Enter an e-mail address')).toBeVisible();
  await screenshot(page, 'sign-in');
  await signInByMail(page, server, 'newcomer@example.org');

  await page.getByRole('textbox', { name: 'Display name' }).fill('taken name');
  await button(page, 'Start recycling').click();
  await expect(shown(page, 'Someone already has that name')).toBeVisible();
  await screenshot(page, 'welcome');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Robin');
  await button(page, 'Start recycling').click();

  await expectTotal(page, 0);
  await expect(button(page, 'Scan your first item')).toBeVisible();
  await screenshot(page, 'home-new');
});

test('acceptance 11: Camera denied', async ({ page }) => {
  await page.goto('/scan');
  await expect(
    shown(page, 'We need the camera to recognise your item')
  ).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await screenshot(page, 'scan-denied');

  await page.getByRole('textbox', { name: 'Item name' }).fill('qzxv');
  await expect(shown(page, 'Choose the material instead')).toBeVisible();
  await page.getByRole('textbox', { name: 'Item name' }).fill('batery');
  await screenshot(page, 'scan-typed');
  await page
    .getByRole('button', { name: /battery/i })
    .first()
    .click();
  await expect(shown(page, 'Take care')).toBeVisible();
  await screenshot(page, 'sort-battery');
});

test.describe('with real photos, the model and OpenStreetMap points', () => {
  test.skip(lacksShared, 'Needs the reference data in ../shared.');

  /** The northernmost one, so that walking north leads away from them all. */
  let bin: Position;

  test.beforeAll(async ({ server }) => {
    test.setTimeout(600_000);
    await server.halt();
    const imported = await server.cli(
      'import-osm',
      path.join(SHARED_DIR, 'osm/salzburg-2025.geojson')
    );
    await server.resume();
    expect(imported.status, imported.stderr).toBe(0);
    const { body } = await server.guest.get(
      '/points?bbox=12.95,47.82,13.15,47.9&material=plastic_pet'
    );
    bin = body.items.sort((a: Position, b: Position) => b.lat - a.lat)[0];
    await server.waitForModel();
  });

  test('acceptance 2: Sort result', async ({
    page,
    signIn,
    showCamera,
    standAt,
  }) => {
    await signIn({ country: 'DE' });
    await standAt(moveBy(bin, 50));
    await showCamera(BOTTLE);
    await page.goto('/scan');
    await expect(button(page, 'Take photo')).toBeEnabled();
    await screenshot(page, 'scan');
    await button(page, 'Take photo').click();

    await expect(
      page.getByRole('heading', { name: 'Get it ready' })
    ).toBeVisible();
    await expect(shown(page, 'PET plastic')).toBeVisible();
    await expect(shown(page, 'Gelbe Tonne')).toBeVisible();
    await expect(page.getByRole('listitem').first()).toContainText(/empty/i);
    await screenshot(page, 'sort-result');

    await button(page, 'Not right?').click();
    await screenshot(page, 'not-right');
    const correction = page.waitForResponse(
      (reply) => reply.request().method() === 'PATCH'
    );
    await button(page, 'Glass').click();
    expect((await correction).ok()).toBe(true);
    await expect(shown(page, 'Glascontainer')).toBeVisible();
  });

  test('acceptance 3: Location verification', async ({
    page,
    server,
    showCamera,
    standAt,
  }) => {
    const user = await server.signUp();
    await standAt(moveBy(bin, 50));
    await showCamera(BOTTLE);
    await page.goto('/scan');
    await button(page, 'Take photo').click();

    // Scanned as a guest: signing in carries on with the same bottle.
    await button(page, 'I recycled it').click();
    await signInByMail(page, server, user.email);
    await button(page, 'One more').click();
    await screenshot(page, 'verify');
    await button(page, 'Verify by location').click();
    await expect(shown(page, '+25 Points')).toBeVisible();
    await expect(shown(page, '2 × 10 Points')).toBeVisible();
    await screenshot(page, 'verified');

    await button(page, 'Back to Home').click();
    await expectTotal(page, 25);
    await expect(
      page.getByRole('heading', { name: 'Recent actions' })
    ).toBeVisible();
    const { totals, factors } = (await user.get('/impact')).body;
    const pet = factors.find(
      ({ code }: { code: string }) => code === 'plastic_pet'
    );
    expect(totals.weightKg).toBeCloseTo(2 * pet.defaultItemKg, 6);
    await screenshot(page, 'home');

    const gain = '2 items, 36 g recycled, 42 g CO₂e avoided';
    await button(page, `Your impact: ${gain}`).click();
    await expect(page.getByRole('img', { name: gain })).toBeVisible();
    await screenshot(page, 'impact');
  });

  test('acceptance 4: Too far away', async ({ page, signIn, standAt }) => {
    const user = await signIn();
    await standAt(moveBy(bin, 300));
    await page.goto('/');
    await typeItem(page, 'water bottle');
    await verifyByLocation(page);
    await expect(
      shown(page, /is 300 m away; within 100 m counts/)
    ).toBeVisible();
    await expect(button(page, 'Verify with a photo')).toBeEnabled();
    await screenshot(page, 'too-far');
    expect((await user.get('/me')).body.pointsTotal).toBe(0);

    await standAt(moveBy(bin, 20));
    await button(page, 'Verify by location').click();
    await expect(shown(page, '+15 Points')).toBeVisible();
  });

  test('acceptance 5: Daily cap', async ({ page, signIn, standAt }) => {
    const user = await signIn();
    expect(
      (await user.post('/actions', actionAt(bin, { quantity: 20 }))).body.points
    ).toBe(200);
    await standAt(bin);
    await page.goto('/');
    await typeItem(page, 'water bottle');
    await verifyByLocation(page);
    await expect(shown(page, '+0 Points')).toBeVisible();
    await expect(shown(page, 'Daily limit reached')).toBeVisible();
    await screenshot(page, 'capped');
    expect((await user.get('/actions')).body.items[0]).toMatchObject({
      status: 'verified',
      points: 0,
    });
  });

  test('a photo of no item asks for the material, and proves no disposal in two tries', async ({
    page,
    signIn,
    showCamera,
  }) => {
    await signIn();
    await showCamera(ROOM);
    await page.goto('/scan');
    await button(page, 'Take photo').click();
    await expect(shown(page, 'Not sure about this one')).toBeVisible();
    await screenshot(page, 'unsure');
    await button(page, 'Glass').last().click();

    await button(page, 'I recycled it').click();
    await button(page, 'Verify with a photo').click();
    await expect(button(page, 'Take photo')).toBeEnabled();
    await screenshot(page, 'disposal-camera');
    await button(page, 'Take photo').click();
    await expect(shown(page, 'You can retry once')).toBeVisible();
    await button(page, 'Retry the photo').click();
    await button(page, 'Take photo').click();
    await expect(shown(page, 'Both photo tries are used')).toBeVisible();
    await expect(button(page, 'Retry the photo')).toBeHidden();
  });

  test('a disposal photo taken offline survives a reload and earns its Points', async ({
    page,
    context,
    signIn,
    showCamera,
  }) => {
    await signIn();
    await showCamera(BOX_AT_BIN);
    await page.goto('/scan');
    await button(page, 'Type item instead').click();
    await button(page, 'Cardboard').click();
    await button(page, 'I recycled it').click();
    await button(page, 'Verify with a photo').click();
    await context.setOffline(true);
    await button(page, 'Take photo').click();
    await expect(shown(page, 'Saved for later')).toBeVisible();

    await page.goto('about:blank');
    await context.setOffline(false);
    await page.goto('/');
    await expectTotal(page, 10);
  });

  test('recognition that takes over 15 seconds falls back to choosing', async ({
    page,
    showCamera,
  }) => {
    await showCamera(BOTTLE);
    await page.clock.install();
    await page.route('**/api/scans', () => {});
    await page.goto('/scan');
    await expect
      .poll(() => page.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0.3);
    await button(page, 'Take photo').click();
    await expect(shown(page, 'Taking a close look')).toBeVisible();
    await page.clock.fastForward(15_000);
    await expect(shown(page, "Recognition didn't answer")).toBeVisible({
      timeout: 10_000,
    });
    await screenshot(page, 'timed-out');

    await page.unroute('**/api/scans');
    await button(page, 'Retry').click();
    await expect(button(page, 'I recycled it')).toBeVisible();
  });
});
