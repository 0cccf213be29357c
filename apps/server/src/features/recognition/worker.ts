import { on } from 'node:events';
import { type MessagePort, parentPort, workerData } from 'node:worker_threads';

import { lookWith, type Sight } from './classifier';
import { readClassifier } from './classifier-files';
import type { ModelSource } from './model/checkpoint';
import { loadImageEncoder } from './model/encoder';
import { obtainImageModel } from './model/image-model';
import type { Glance } from './views';

export type WorkerSettings = Omit<ModelSource, 'report'> & { threads: number };
export type WorkerMessage =
  | { kind: 'progress'; line: string }
  | { kind: 'ready' }
  | { kind: 'sights'; sights: Sight[] };

const port = parentPort as MessagePort;
const send = (message: WorkerMessage): void => port.postMessage(message);
const { threads, ...source } = workerData as WorkerSettings;

const look = lookWith(
  readClassifier(),
  await loadImageEncoder(
    await obtainImageModel({
      ...source,
      report: (line) => send({ kind: 'progress', line }),
    }),
    threads
  )
);
send({ kind: 'ready' });
// Any error ends the thread, and the server starts a new one.
for await (const [glance] of on(port, 'message'))
  send({ kind: 'sights', sights: await look(glance as Glance) });
