import '@/lib/i18n';

import { notifyManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { endSession } from '@/store/session';

import { device } from './device';

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so React's demand that every update happen inside act() cannot be met.
const output = console;
const logError = output.error;
output.error = (...parts: unknown[]) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts);
};
notifyManager.setScheduler(queueMicrotask);
// A finite life would leave timers that keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(() => {
  cleanup();
  endSession();
  queryClient.clear();
  device.reset();
});
