import {
  emailCodeReplySchema,
  emailCodeRequestSchema,
  profileChangeSchema,
  sessionReplySchema,
  userSchema,
  verifyCodeRequestSchema,
} from '@recycling/core/accounts/schemas';
import { and, eq, lt } from 'drizzle-orm';
import * as z from 'zod';

import { viewerOf } from '../../http/api';
import type { Feature } from '../feature';
import { deleteAccount } from './deletion';
import { startSession } from './sessions';
import { sendSignInCode, spendSignInCode } from './sign-in-codes';
import { sessions, signInCodes } from './tables';
import { changeProfile, findOrCreateUser, readUser } from './users';

export const accountsFeature: Feature = {
  routes(api, services) {
    const { db, clock, mailer } = services;

    api.post(
      '/auth/email-code',
      {
        config: { access: 'open', perMinute: 60 },
        schema: {
          summary: 'Mail a sign-in code',
          body: emailCodeRequestSchema,
          response: { 200: emailCodeReplySchema },
        },
      },
      async ({ body }) => {
        await sendSignInCode(services, body.email);
        return { delivery: mailer.delivery };
      }
    );

    api.post(
      '/auth/verify',
      {
        config: { access: 'open', perMinute: 120 },
        schema: {
          summary: 'Exchange a code for a session token',
          body: verifyCodeRequestSchema,
          response: { 200: sessionReplySchema },
        },
      },
      async ({ body }) => {
        await spendSignInCode(services, body.email, body.code);
        const user = await findOrCreateUser(db, body.email, clock.now());
        return startSession(db, user.id, clock.now());
      }
    );

    api.post(
      '/auth/sign-out',
      {
        config: { access: 'account' },
        schema: {
          summary: 'End this session',
          response: { 200: z.object({}) },
        },
      },
      async (request) => {
        await db
          .delete(sessions)
          .where(eq(sessions.id, viewerOf(request).sessionId));
        return {};
      }
    );

    api.get(
      '/me',
      {
        config: { access: 'account' },
        schema: {
          summary: 'The signed-in user',
          response: { 200: userSchema },
        },
      },
      (request) => readUser(db, viewerOf(request).id, clock.now())
    );

    api.put(
      '/me',
      {
        config: { access: 'account', perMinute: 60 },
        schema: {
          summary: 'Set the name, country or avatar',
          body: profileChangeSchema,
          response: { 200: userSchema },
        },
      },
      async (request) => {
        const { id } = viewerOf(request);
        await changeProfile(db, id, request.body);
        return readUser(db, id, clock.now());
      }
    );

    api.delete(
      '/me',
      {
        config: { access: 'account' },
        schema: {
          summary: 'Delete the account and all that identifies its owner',
          response: { 200: z.object({}) },
        },
      },
      async (request) => {
        await deleteAccount(services, viewerOf(request).id);
        return {};
      }
    );
  },
  jobs: [
    {
      name: 'drop-expired-sign-ins',
      cron: '7 * * * *',
      async run({ db, clock }) {
        const now = clock.now();
        await db.delete(sessions).where(lt(sessions.expiresAt, now));
        await db
          .delete(signInCodes)
          .where(
            and(
              lt(signInCodes.expiresAt, now),
              lt(signInCodes.sentResetsAt, now)
            )
          );
      },
    },
  ],
};
