import axios, { type AxiosError } from 'axios';

import { settings } from '@/lib/settings';
import { currentSession, endSession } from '@/store/session';

import { ApiError } from './api-error';

export function bearer(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export const api = axios.create({ baseURL: settings.apiUrl, timeout: 20_000 });

api.interceptors.request.use(
  (request) => {
    const session = currentSession();
    // A call that names its own token keeps it.
    if (session) request.headers.set(bearer(session.token), false);
    return request;
  },
  null,
  { synchronous: true }
);

api.interceptors.response.use(null, (error: AxiosError) => {
  const session = currentSession();
  // A late 401 for an earlier token says nothing about the present one.
  const usedThisSession =
    session !== null &&
    error.config?.headers.Authorization === bearer(session.token).Authorization;
  if (error.response?.status === 401 && usedThisSession) endSession('expired');
  throw new ApiError(error);
});
