import { expect, test } from './support/fixtures';
import { screenshot } from './support/screenshot';
import { button, shown } from './support/steps';

test('Home opens Impact, which explains its method before any action', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  await button(page, /^Your impact: 0 items/).click();
  await expect(shown(page, 'Nothing to weigh yet')).toBeVisible();
  await expect(shown(page, 'Derived from US EPA WARM v15, PET')).toBeVisible();
  await screenshot(page, 'impact-empty');
  await button(page, 'Scan an item').click();
  await expect(page).toHaveURL(/\/scan$/);
});
