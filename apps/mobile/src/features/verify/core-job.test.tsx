import { moveBy } from '@recycling/core/geo/position';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { keptPhotoUri } from '@/lib/photos/kept';
import { accountStorage } from '@/lib/storage';
import { setCurrentItem } from '@/store/current-item';
import { queueStorage, readQueue } from '@/store/queue';
import firstReleaseQueue from '@/store/queue-0.1.0.json';
import { currentSession, endSession } from '@/store/session';
import { device } from '@/testing/device';
import { renderApp } from '@/testing/render-app';
import { mailedCode, signUp, type TestUser } from '@/testing/server';

// Both presets share one server, so each run has a bin and names of its own.
const BIN = { lat: -20 - Math.random() * 10, lng: 120 + Math.random() * 20 };
const tag = Math.random().toString(36).slice(2, 8);

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

function openVerify(user: TestUser): void {
  setCurrentItem({
    scanId: null,
    itemId: null,
    itemName: 'Bottle',
    material: 'plastic_pet',
  });
  renderApp('/verify', user);
}

beforeAll(async () => {
  await (
    await signUp()
  ).post('/points', { ...BIN, type: 'bin', materials: ['plastic_pet'] });
});

beforeEach(() => {
  device.fix = { ...moveBy(BIN, 50), accuracyM: 10 };
});

test('a guest with no camera types an item, signs up and earns Points for it', async () => {
  device.cameraPermission = 'denied';
  renderApp('/scan');
  await screen.findByText(/We need the camera/);
  await type('Item name', 'watter bottles');
  fireEvent(screen.getByLabelText('Item name'), 'submitEditing');

  await screen.findByText('Advice for United Kingdom');
  await press('Change');
  await type('Search countries', 'germ');
  await press(/Germany/);
  await screen.findByText(/Gelbe Tonne/);

  await press('I recycled it');
  await type('E-mail address', ` ${tag}@Example.org `);
  await press('Send me a code');
  await screen.findByText('Look in the terminal');
  await type('Six-digit code', mailedCode(`${tag}@example.org`));
  await press('Sign in');
  await screen.findByLabelText('Home country: Germany');
  await type('Display name', `Sam ${tag}`);
  await press('Start recycling');

  await press('One more');
  await press('Verify by location');
  await screen.findByText('+25 Points');
  await press('Back to Home');
  expect(await screen.findByLabelText('25 Points in total')).toBeOnTheScreen();
});

test('each refusal names its cause with figures, and uses nothing up', async () => {
  openVerify(await signUp());
  const refusals = [
    [{ ...BIN, accuracyM: 80 }, /accuracy 80 m; 50 m needed/],
    [{ ...BIN, accuracyM: 5, mocked: true }, /marked its position as mocked/],
    [null, /gave no position/],
    [{ ...moveBy(BIN, 310), accuracyM: 5 }, /310 m away; within 100 m counts/],
  ] as const;
  for (const [fix, explanation] of refusals) {
    device.fix = fix;
    await press('Verify by location');
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
  }

  device.fix = { ...BIN, accuracyM: 5 };
  await press('Verify by location');
  expect(await screen.findByText('+15 Points')).toBeOnTheScreen();
});

test('an action made offline is pending until there is a connection', async () => {
  const user = await signUp();
  device.setConnected(false);
  openVerify(user);
  await press('Verify by location');
  await press('Back to Home');
  await screen.findByText('Pending');

  act(() => device.setConnected(true));
  await screen.findByLabelText('15 Points in total');
  expect(screen.queryByText('Pending')).toBeNull();
  expect((await user.get('/ledger')).body.items).toHaveLength(1);
});

test('signing out keeps the queue and its photo, and nothing else of the account', async () => {
  const user = await signUp();
  device.photo = 'camera/disposal.jpg';
  openVerify(user);
  await waitFor(() =>
    expect(accountStorage.getString('queries')).toContain(user.email)
  );
  act(() => device.setConnected(false));
  await press('Verify with a photo');
  await press('Take photo');
  await screen.findByText('Saved for later');

  act(() => endSession());
  expect(currentSession()).toBeNull();
  expect(queryClient.getQueryData(['me'])).toBeUndefined();
  expect(
    accountStorage
      .getAllKeys()
      .map((key) => accountStorage.getString(key))
      .join()
  ).not.toContain(user.id);
  const [entry] = readQueue(user.id);
  expect(entry!.photoName).not.toContain('/');
  expect(await keptPhotoUri(entry!.photoName!)).toBe(device.photo);
});

test("the first release's stored queue still opens, oldest first, past a damaged entry", () => {
  const owner = '3f0c2a9e-5b1d-4c7a-9e44-0d6b8a1f2c55';
  for (const [key, entry] of Object.entries(firstReleaseQueue))
    queueStorage.set(key, entry);
  queueStorage.set(`${owner}/damaged`, '{"clientId":');
  expect(readQueue(owner)).toMatchObject([
    { payload: { materialCode: 'glass', quantity: 3, lat: 47.8 } },
    {
      payload: { method: 'photo' },
      photoName: expect.stringMatching(/\.jpg$/),
    },
  ]);
  expect(readQueue('someone-else')).toEqual([]);
});
