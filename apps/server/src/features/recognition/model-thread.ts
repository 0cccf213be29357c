import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Health } from '@recycling/core/http/health';

import { BUILD_DIR } from '../../platform/paths';
import type { Sight } from './classifier';
import type { Glance } from './views';
import type { WorkerMessage, WorkerSettings } from './worker';

type Waiter = { resolve(sights: Sight[]): void; reject(error: Error): void };

const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 5 * 60_000;

/** Keeps one inference worker alive: it is started again, ever more slowly, when it dies or cannot get the model. */
export class ModelThread {
  status: Health['recognition'] = 'unavailable';
  worker: Worker | undefined;
  /** The worker answers in the order that it was asked. */
  private readonly waiters: Waiter[] = [];
  private retryMs = FIRST_RETRY_MS;
  private retryTimer: NodeJS.Timeout | undefined;
  private isWanted = false;

  constructor(
    private readonly settings: WorkerSettings,
    private readonly print: (line: string) => void
  ) {}

  start(): void {
    if (this.isWanted) return;
    this.isWanted = true;
    this.status = 'loading';
    this.spawn();
  }

  look(glance: Glance): Promise<Sight[]> {
    return new Promise((resolve, reject) => {
      if (this.status !== 'ready')
        return reject(new Error('The inference worker is not running.'));
      this.waiters.push({ resolve, reject });
      this.worker?.postMessage(glance);
    });
  }

  async close(): Promise<void> {
    this.isWanted = false;
    clearTimeout(this.retryTimer);
    await this.worker?.terminate();
  }

  private spawn(): void {
    let fault = new Error('The inference worker stopped.');
    this.worker = new Worker(path.join(BUILD_DIR, 'recognition-worker.js'), {
      workerData: this.settings,
      execArgv: [],
    })
      .on('message', (message: WorkerMessage) => this.hear(message))
      .on('error', (error: Error) => (fault = error))
      .on('exit', () => this.recover(fault));
  }

  private hear(message: WorkerMessage): void {
    if (message.kind === 'sights') {
      this.retryMs = FIRST_RETRY_MS;
      this.waiters.shift()?.resolve(message.sights);
    } else if (message.kind === 'progress') {
      this.status = 'loading';
      this.print(message.line);
    } else {
      this.status = 'ready';
      this.print('Photo recognition is ready.');
    }
  }

  private recover(fault: Error): void {
    // A worker that ran has its model at hand, and is back in a moment.
    this.status =
      this.isWanted && this.status === 'ready' ? 'loading' : 'unavailable';
    this.worker = undefined;
    for (const { reject } of this.waiters.splice(0)) reject(fault);
    if (!this.isWanted) return;
    this.print(
      `Photo recognition is down: ${fault.message} Typed search still works. Trying again in ${this.retryMs / 1000} s.`
    );
    this.retryTimer = setTimeout(() => this.spawn(), this.retryMs);
    this.retryMs = Math.min(LAST_RETRY_MS, this.retryMs * 2);
  }
}
