import path from 'node:path';

import { renderRouter } from 'expo-router/testing-library';

import { beginSession } from '@/store/session';

import type { TestUser } from './server';

/** Opens the whole app at a route, as a guest or as `user`. */
export function renderApp(
  initialUrl: string,
  user?: TestUser
): ReturnType<typeof renderRouter> {
  if (user) beginSession({ token: user.token, userId: user.id });
  // renderRouter turns fake timers on, which would stop the clock under real network calls.
  const app = renderRouter(path.join(__dirname, '../app'), {
    initialUrl,
    wrapper: function RealTime({ children }) {
      jest.useRealTimers();
      return children;
    },
  });
  return app;
}
