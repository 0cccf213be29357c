import { type DestinationStream, type Logger, pino } from 'pino';

import { rootCause } from './errors';
import type { Settings } from './settings';

const EMAIL_ADDRESS = /[^\s<>"'(]+@[^\s<>"')/+]+\.[a-z]{2,}/gi;

function describeError(error: unknown): object {
  const { name, code, message, stack } = rootCause(error);
  // A mail server's refusal quotes the recipient.
  const hide = (text = ''): string => text.replace(EMAIL_ADDRESS, '[address]');
  return { type: name, code, message: hide(message), stack: hide(stack) };
}

/** JSON lines. Pass an error as `{ err }` with a message of your own, so that no query values reach the log. */
export function createLog(
  settings: Settings,
  destination: DestinationStream = process.stderr
): Logger {
  return pino(
    { level: settings.LOG_LEVEL, serializers: { err: describeError } },
    destination
  );
}
