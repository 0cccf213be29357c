import type { Health } from '@recycling/core/http/health';

import type { Platform } from '../../platform/platform';

export type Recogniser = {
  /** Begins loading the model in the background. Until it is called, recognition is unavailable. */
  start(): void;
  status(): Health['recognition'];
  close(): Promise<void>;
};

export function createRecogniser(_platform: Platform): Recogniser {
  return { start() {}, status: () => 'unavailable', close: async () => {} };
}
