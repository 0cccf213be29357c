import { fireEvent, screen } from '@testing-library/react-native';

import { api } from '@/api/client';
import { renderApp } from '@/testing/render-app';
import { signUp } from '@/testing/server';

test('an unknown address leads back to Home', async () => {
  const app = renderApp('/no-such-page', await signUp());
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(app.getPathname()).toBe('/');
  expect((await api.get('/me')).status).toBe(200);
});
