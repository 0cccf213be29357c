import type {
  EmailCodeReply,
  SessionReply,
} from '@recycling/core/accounts/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '../client';
import { acceptSession } from './accept-session';

/** Statuses with which the server turns down what was typed; the form shows them beside the field. */
export const TYPING_FAULTS = [400, 401];

export function useRequestCode(): UseMutationResult<
  EmailCodeReply,
  Error,
  string
> {
  return useMutation({
    mutationFn: async (email: string) =>
      (await api.post<EmailCodeReply>('/auth/email-code', { email })).data,
    meta: { handles: TYPING_FAULTS },
  });
}

type Credentials = { email: string; code: string };

export function useSignInWithCode(): UseMutationResult<
  SessionReply,
  Error,
  Credentials
> {
  return useMutation({
    mutationFn: async (credentials: Credentials) =>
      (await api.post<SessionReply>('/auth/verify', credentials)).data,
    meta: { handles: TYPING_FAULTS },
    onSuccess: acceptSession,
  });
}
