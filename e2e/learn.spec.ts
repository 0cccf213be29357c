import type { Locator, Page } from '@playwright/test';
import type { Deal, Drop, Quiz } from '@recycling/core/games/schemas';

import type { TestUser } from '../apps/server/testing/client';
import { expect, test } from './support/fixtures';
import { screenshot } from './support/screenshot';

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
const ledgerOf = async (user: TestUser): Promise<number[]> =>
  (await user.get('/ledger')).body.items.map(
    ({ delta }: { delta: number }) => delta
  );

async function start<Dealt extends Deal>(
  page: Page,
  label = 'Play'
): Promise<Dealt> {
  const dealt = page.waitForResponse(/\/rounds/);
  await button(page, label).click();
  return (await (await dealt).json()).deal;
}

async function answerAll(
  page: Page,
  { questions }: Quiz,
  mistakes = 0
): Promise<void> {
  for (const [at, { options, answer }] of questions.entries()) {
    const option = options[at < mistakes ? Number(answer === 0) : answer]!;
    await button(
      page,
      typeof option === 'string' ? option : option.name
    ).click();
    await expect(
      page.getByText(at < mistakes ? /^Not quite/ : /^Right!/)
    ).toBeVisible();
    if (at === 0 || at === 4)
      await screenshot(page, `quiz-${questions.length}-${mistakes}-${at}`);
    await button(
      page,
      at + 1 < questions.length ? 'Next' : 'See result'
    ).click();
  }
}

test('the quiz pays once a day, and brings a mistake back', async ({
  page,
  signIn,
}) => {
  const user = await signIn({ country: 'DE' });
  await page.goto('/');
  await page.getByRole('button', { name: /^Learn/ }).click();
  await expect(
    page.getByText(/285 Points are still to be won today/)
  ).toBeVisible();
  await screenshot(page, 'learn');
  await page.getByRole('button', { name: /^Sort it/ }).click();
  await expect(page.getByText(/This round counts/)).toBeVisible();
  await answerAll(page, await start<Quiz>(page), 1);
  await expect(page.getByText('+27 Points')).toBeVisible();
  await expect(page.getByText('Worth another look')).toBeVisible();
  await screenshot(page, 'quiz-result');

  await button(page, 'Play again').click();
  await expect(page.getByText(/This has paid today/)).toBeVisible();
  const second = await start<Quiz>(page);
  expect(
    second.questions.filter(
      (question) => question.type === 'bin' && question.isReview
    )
  ).toHaveLength(1);
  await answerAll(page, second);
  await expect(page.getByText(/already paid today/)).toBeVisible();
  expect(await ledgerOf(user)).toEqual([27]);

  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'Mastery' }).click();
  await expect(page.getByText(/^[1-9] of \d+$/).first()).toBeVisible();
  await screenshot(page, 'mastery');
});

test('a mission keeps its place, pays for a pass and leads to the map', async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.goto('/learn/mission/glass');
  await button(page, 'Next').click();
  await page.reload();
  await expect(page.getByText('Card 2 of 5')).toBeVisible();
  await screenshot(page, 'lesson');
  for (let card = 2; card < 5; card += 1) await button(page, 'Next').click();
  await answerAll(page, await start<Quiz>(page, 'Start the quiz'));
  await expect(page.getByText('+15 Points')).toBeVisible();
  await screenshot(page, 'mission-result');
  expect(await ledgerOf(user)).toEqual([15]);
  await button(page, 'Open the map').click();
  await expect(page).toHaveURL(/\/map$/);
});

test('the untimed bin drop is played by keyboard', async ({ page, signIn }) => {
  const user = await signIn({ country: 'ES' });
  await page.goto('/learn/game/bin-drop');
  const { items, timed } = await start<Drop>(page);
  expect(timed).toBe(false);
  for (const [at, { answer }] of items.entries()) {
    await expect(
      page.getByText(`${at + 1} of 20`, { exact: true })
    ).toBeVisible();
    await expect(button(page, 'Set aside')).toBeEnabled();
    if (at === 6) await screenshot(page, 'drop-untimed');
    await page.keyboard.press(String(answer + 1));
  }
  await button(page, 'See result').click();
  await expect(page.getByText('+30 Points')).toBeVisible();
  expect(await ledgerOf(user)).toEqual([30]);
});

test('a guest practises for nothing, and is asked before leaving a round', async ({
  page,
}) => {
  await page.goto('/learn/game/sort-quiz');
  await expect(page.getByText(/pays no Points/)).toBeVisible();
  await button(page, 'Play').click();
  await expect(page.getByText('Where does it go in England?')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Leave the round').click();
  await expect(button(page, 'Play')).toBeVisible();
});

test('offline, a round is dealt on the phone and says that it pays nothing', async ({
  page,
  context,
  signIn,
}) => {
  await signIn({ country: 'FR' });
  await page.goto('/learn/game/sort-quiz');
  await expect(page.getByText(/This round counts/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(page.getByText(/Offline you can practise/)).toBeVisible();
  await button(page, 'Play').click();
  await expect(page.getByText('Where does it go in France?')).toBeVisible();
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the bin drop is played to its end by drags and taps, with a pause', async ({
    page,
    signIn,
  }) => {
    const user = await signIn({ country: 'PL' });
    await page.goto('/learn/game/bin-drop');
    await expect(page.getByText(/This round counts/)).toBeVisible();
    await screenshot(page, 'drop-lobby');
    const { items, bins } = await start<Drop>(page);
    const binAt = (choice: number): Locator =>
      button(page, bins[choice]!.dropOff ? 'Set aside' : bins[choice]!.name);

    for (const [at, { answer }] of items.slice(0, 6).entries()) {
      const piece = page.getByTestId(`falling-${at}`);
      await piece.waitFor();
      if (at === 2) {
        await button(page, 'Pause').click();
        await button(page, 'Resume').click();
        await expect(
          page.getByRole('heading', { name: /^(\d|Paused)$/ })
        ).toBeHidden();
      }
      // Nobody sorts an item in the instant that it appears, and the game ignores it.
      const top = (await piece.boundingBox())!.y;
      await expect
        .poll(async () => (await piece.boundingBox())!.y, { intervals: [50] })
        .toBeGreaterThan(top + 30);
      if (at % 2 === 0) {
        const to = (await binAt(answer).boundingBox())!;
        const from = (await piece.boundingBox())!;
        await page.mouse.move(
          from.x + from.width / 2,
          from.y + from.height * 0.8
        );
        await page.mouse.down();
        await page.mouse.move(to.x + to.width / 2, to.y + to.height / 2, {
          steps: 12,
        });
        await page.mouse.up();
      } else await binAt(answer).click();
      await expect(
        page.getByLabel(`Score ${[50, 100, 150, 200, 250, 350][at]}`, {
          exact: true,
        })
      ).toBeVisible();
    }
    await page.getByTestId('falling-8').waitFor();
    await screenshot(page, 'drop');
    // The rest fall to the floor, which ends the game on the third.
    await expect(
      page.getByText(`6 of ${items.length} right × 30 Points, rounded up.`)
    ).toBeVisible({ timeout: 40_000 });
    expect(await ledgerOf(user)).toEqual([Math.ceil((30 * 6) / items.length)]);
  });
});
