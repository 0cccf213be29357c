import { itemById } from '@recycling/core/catalogue/items';
import { PLAYABLE_ITEMS } from '@recycling/core/games/playable-items';
import { lessonById, LESSONS } from '@recycling/core/lessons/lessons';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { hasOwnPicture } from '@/components/ui/pictures/picture-of';
import { renderApp } from '@/testing/render-app';
import { signUp } from '@/testing/server';

async function press(name: string): Promise<void> {
  await waitFor(() =>
    expect(screen.getByRole('button', { name })).toBeEnabled()
  );
  fireEvent.press(screen.getByRole('button', { name }));
}

it('has a picture of every item in a game or a lesson', () => {
  const shown = [
    ...PLAYABLE_ITEMS.map(({ id }) => id),
    ...LESSONS.flatMap(({ cards }) =>
      cards.flatMap(({ pictures }) => pictures)
    ),
  ];
  expect(shown.filter((id) => !itemById(id) || !hasOwnPicture(id))).toEqual([]);
});

it('pays for a mission that is passed', async () => {
  const facts = lessonById('deposits')!.questions.filter(
    (question) => 'ask' in question
  );
  const user = await signUp();
  renderApp('/learn/mission/deposits', user);
  await press('Skip to the last card');
  await press('Start the quiz');
  for (let at = 1; at <= facts.length; at += 1) {
    await screen.findByText(new RegExp(`Question ${at} of`));
    await press(facts.find(({ ask }) => screen.queryByText(ask))!.right);
    await press(at < facts.length ? 'Next' : 'See result');
  }
  expect(await screen.findByText('+15 Points')).toBeOnTheScreen();
  expect((await user.get('/me')).body.pointsTotal).toBe(15);
});

it('lets a guest start and pause the timed bin drop', async () => {
  renderApp('/learn/game/bin-drop');
  fireEvent(await screen.findByLabelText('Untimed mode'), 'valueChange', false);
  expect(screen.getByText(/pays no Points/)).toBeOnTheScreen();
  await press('Play');
  await press('Pause');
  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});
