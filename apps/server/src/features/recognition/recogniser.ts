import { availableParallelism } from 'node:os';

import type { Health } from '@recycling/core/http/health';

import { ApiError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import { readSummary } from './classifier-files';
import type { Eye } from './identify-item';
import { ModelThread } from './model-thread';

/** Photos in hand at once. More would keep the last one past the app's 15 s. */
export const MAX_QUEUED_PHOTOS = 12;
/** Half the cores, so that the other half serve requests. */
export const INFERENCE_THREADS = Math.min(
  4,
  Math.ceil(availableParallelism() / 2)
);

const REFUSALS = {
  busy: 'Photo recognition is busy.',
  loading: 'Photo recognition is still loading.',
  unavailable: 'Photo recognition is unavailable.',
};

/** The model cannot look at this photo now; it may later. */
export class RecognitionDown extends ApiError {
  constructor(reason: keyof typeof REFUSALS, cause?: unknown) {
    const message = `${REFUSALS[reason]} Type the item or choose its material, or try again shortly.`;
    super(503, { code: `recognition_${reason}`, message }, { cause });
  }
}

export class Recogniser {
  readonly thread: ModelThread;
  private readonly eye: Eye;
  private queued = 0;

  constructor({ settings, print }: Pick<Platform, 'settings' | 'print'>) {
    this.thread = new ModelThread(
      {
        directory: settings.MODEL_DIR,
        endpoint: settings.HF_ENDPOINT,
        threads: INFERENCE_THREADS,
      },
      print
    );
    this.eye = {
      calibration: readSummary().calibration,
      look: (glance) =>
        this.thread
          .look(glance)
          .catch((cause: unknown) =>
            Promise.reject(new RecognitionDown('unavailable', cause))
          ),
    };
  }

  /** Begins loading the model in the background. Until it is called, recognition is unavailable. */
  start(): void {
    this.thread.start();
  }

  status(): Health['recognition'] {
    return this.thread.status;
  }

  /** Takes a place in the queue, or refuses at once. `read` runs even without the model, so that a bad photo is told so. */
  async inTurn<Photo, Result>(
    read: () => Promise<Photo>,
    work: (eye: Eye, photo: Photo) => Promise<Result>
  ): Promise<Result> {
    if (this.queued >= MAX_QUEUED_PHOTOS) throw new RecognitionDown('busy');
    this.queued += 1;
    try {
      const photo = await read();
      const status = this.status();
      if (status !== 'ready') throw new RecognitionDown(status);
      return await work(this.eye, photo);
    } finally {
      this.queued -= 1;
    }
  }

  close(): Promise<void> {
    return this.thread.close();
  }
}
