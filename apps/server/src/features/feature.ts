import type { Position } from '@recycling/core/geo/position';

import type { Api } from '../http/api';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';
import type { Recogniser } from './recognition/recogniser';

export type Services = Platform & {
  recogniser: Recogniser;
  /** Where the samples are, when this is the demo. */
  demo?: Position;
};

export type Feature = {
  /** Paths are relative to `/api`. */
  routes(api: Api, services: Services): void | Promise<void>;
  jobs?: Job<Services>[];
};
