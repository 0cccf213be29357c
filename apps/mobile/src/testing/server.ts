import {
  createClient,
  signUp as signUpAt,
  type SignUpOptions,
  type TestUser,
} from '../../../server/testing/client';
import { latestCode } from '../../../server/testing/mailbox';

export { actionAt, type TestUser } from '../../../server/testing/client';

/** The one real server that all of a Jest run's tests share. */
export const server: { origin: string; dataDir: string } = JSON.parse(
  process.env.TEST_SERVER!
);

export const guest = createClient(server.origin);

export const signUp = (options?: SignUpOptions): Promise<TestUser> =>
  signUpAt(server, options);

export const mailedCode = (email: string): string =>
  latestCode(server.dataDir, email);
