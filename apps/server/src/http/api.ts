import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { ApiError } from '../platform/errors';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/**
 * Who may call a route:
 * - `open`: anyone, and a token is ignored
 * - `guest`: anyone, and a token must be valid
 * - `account`: signed in, perhaps before first-time set-up
 * - `member` (the default): signed in, with a name and country
 * - `moderator`
 */
export type Access = 'open' | 'guest' | 'account' | 'member' | 'moderator';

export type Viewer = {
  id: string;
  sessionId: string;
  displayName: string | null;
  country: string | null;
  isModerator: boolean;
};
export type Member = Viewer & { displayName: string; country: string };

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
  interface FastifyContextConfig {
    access?: Access;
    /** Requests a minute for each caller on this route, before RATE_LIMIT_FACTOR. */
    perMinute?: number;
    /** Documents a multipart `photo` body, which `readPhoto` reads. */
    takesPhoto?: boolean;
  }
}

export function unauthenticated(): ApiError {
  return new ApiError(401, {
    code: 'unauthenticated',
    message: 'Sign in to continue.',
  });
}

export function viewerOf({ viewer }: Pick<FastifyRequest, 'viewer'>): Viewer {
  if (!viewer) throw unauthenticated();
  return viewer;
}

export function memberOf(request: Pick<FastifyRequest, 'viewer'>): Member {
  const viewer = viewerOf(request);
  if (viewer.displayName === null || viewer.country === null) {
    throw new ApiError(403, {
      code: 'profile_required',
      message: 'Choose a display name and country first, with PUT /me.',
    });
  }
  return viewer as Member;
}
