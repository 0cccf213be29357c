import { setImmediate } from 'node:timers/promises';

type Waiting<Input, Output> = {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
};

export type BatchOptions = { maxSize: number; concurrency: number };

/**
 * Turns a function over many inputs into one over a single input. Calls that arrive while earlier batches run share
 * the next one, so an idle server adds no delay and a busy one spreads each round trip over many requests.
 */
export function batched<Input, Output>(
  runMany: (inputs: Input[]) => Promise<Output[]>,
  { maxSize, concurrency }: BatchOptions
): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = [];
  let running = 0;

  async function settle(batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const outputs = await runMany(batch.map(({ input }) => input));
      batch.forEach(({ resolve }, index) => resolve(outputs[index] as Output));
    } catch (error) {
      // Run alone, an input that spoils its batch fails only its own caller.
      if (batch.length > 1)
        await Promise.all(batch.map((one) => settle([one])));
      else batch[0]?.reject(error);
    }
  }

  async function drain(): Promise<void> {
    running += 1;
    do {
      await setImmediate();
      const batch = queue.splice(0, maxSize);
      if (batch.length > 0) await settle(batch);
    } while (queue.length > 0);
    running -= 1;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (running < concurrency && queue.length === 1) void drain();
    });
}
