import { randomUUID } from 'node:crypto';

import type {
  ActionPayload,
  QueueEntry,
} from '@recycling/core/actions/schemas';
import type { Position } from '@recycling/core/geo/position';

import { latestCode } from './mailbox';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on the shape themselves
export type Reply = { status: number; body: any; headers: Headers };

export type Client = {
  call(method: string, route: string, body?: unknown): Promise<Reply>;
  get(route: string): Promise<Reply>;
  post(route: string, body?: unknown): Promise<Reply>;
  put(route: string, body?: unknown): Promise<Reply>;
  upload(route: string, photo: Uint8Array): Promise<Reply>;
};

export type TestUser = Client & {
  id: string;
  token: string;
  email: string;
  displayName: string;
};
export type SignUpOptions = {
  email?: string;
  displayName?: string;
  country?: string;
};

/** Calls the API at `origin` as a guest, or as the holder of `token`. Routes are relative to `/api`. */
export function createClient(origin: string, token?: string): Client {
  async function call(
    method: string,
    route: string,
    body?: unknown
  ): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(
      `${origin}/api${route.replace(/^\/api\//, '/')}`,
      {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      }
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    const parsed = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes.toString())
      : bytes;
    return { status: response.status, body: parsed, headers: response.headers };
  }
  return {
    call,
    get: (route) => call('GET', route),
    post: (route, body) => call('POST', route, body),
    put: (route, body) => call('PUT', route, body),
    upload(route, photo) {
      const form = new FormData();
      form.set(
        'photo',
        new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }),
        'photo.jpg'
      );
      return call('POST', route, form);
    },
  };
}

function bodyOf({ status, body }: Reply): Reply['body'] {
  if (status >= 300)
    throw new Error(`Sign-up failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signs in through the real mail flow and finishes first-time set-up. */
export async function signUp(
  server: { origin: string; dataDir: string },
  options: SignUpOptions = {}
): Promise<TestUser> {
  const tag = randomUUID().slice(0, 8);
  const {
    email = `${tag}@example.org`,
    displayName = `User ${tag}`,
    country = 'GB',
  } = options;
  const guest = createClient(server.origin);
  bodyOf(await guest.post('/auth/email-code', { email }));
  const { token } = bodyOf(
    await guest.post('/auth/verify', {
      email,
      code: latestCode(server.dataDir, email),
    })
  );
  const client = createClient(server.origin, token);
  const { id } = bodyOf(await client.put('/me', { displayName, country }));
  return { ...client, id, token, email, displayName };
}

/** A queue entry for one PET bottle, verified by location at `at`. */
export function actionAt(
  at: Position,
  payload: Partial<ActionPayload> = {},
  madeAt = new Date()
): QueueEntry {
  return {
    clientId: randomUUID(),
    createdAt: madeAt.toISOString(),
    payload: {
      materialCode: 'plastic_pet',
      quantity: 1,
      method: 'location',
      lat: at.lat,
      lng: at.lng,
      accuracyM: 10,
      ...payload,
    },
  };
}
