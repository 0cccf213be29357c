import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import {
  type Client,
  createClient,
  signUp,
  type SignUpOptions,
  type TestUser,
} from './client';

export type CliResult = { status: number; stdout: string; stderr: string };
export type RunCli = (...args: string[]) => Promise<CliResult>;

export type SpawnOptions = {
  /** The built command, `bin/gamified-recycling.js`. */
  bin: string;
  env?: Record<string, string>;
  args?: string[];
  /** Commands to run first, such as `import-osm`: the embedded database takes one process at a time. */
  prepare?(cli: RunCli): Promise<unknown>;
};

export type SpawnedServer = {
  origin: string;
  dataDir: string;
  guest: Client;
  signUp(options?: SignUpOptions): Promise<TestUser>;
  cli: RunCli;
  /** All that the server has printed and logged. */
  output(): string;
  waitForModel(): Promise<void>;
  /** Ends the process and keeps its data; resolves to its exit code. */
  halt(signal?: NodeJS.Signals): Promise<number | null>;
  /** Starts it again on the same port. */
  resume(): Promise<void>;
  stop(): Promise<void>;
};

export function cliRunner(bin: string, env: NodeJS.ProcessEnv): RunCli {
  return (...args) =>
    new Promise((resolve) => {
      execFile(
        process.execPath,
        [bin, ...args],
        { env: { ...process.env, ...env }, maxBuffer: 2 ** 26 },
        (error, stdout, stderr) =>
          resolve({
            status: error ? Number(error.code ?? 1) : 0,
            stdout,
            stderr,
          })
      );
    });
}

/** Runs the real command on a free port, in a data folder of its own. */
export async function spawnServer({
  bin,
  env: given,
  args = ['serve'],
  prepare,
}: SpawnOptions): Promise<SpawnedServer> {
  const dataDir =
    given?.DATA_DIR ?? mkdtempSync(path.join(tmpdir(), 'recycling-'));
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: '',
    SMTP_URL: '',
    S3_BUCKET: '',
    RATE_LIMIT_FACTOR: '1000',
    DATA_DIR: dataDir,
    ...given,
  };
  const cli = cliRunner(bin, env);
  await prepare?.(cli);

  let output = '';
  let child: ChildProcess;
  function launch(): Promise<void> {
    const from = output.length;
    child = spawn(process.execPath, [bin, ...args], {
      env,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    return new Promise((resolve, reject) => {
      const record = (chunk: Buffer): void => {
        output += chunk;
        const port = /running at http:\/\/\S+:(\d+)/.exec(
          output.slice(from)
        )?.[1];
        if (port) resolve(void (env.PORT = port));
      };
      child.stdout!.on('data', record);
      child.stderr!.on('data', record);
      child.once('close', () =>
        reject(new Error(`The server ended:\n${output.slice(from)}`))
      );
    });
  }
  async function halt(
    signal: NodeJS.Signals = 'SIGTERM'
  ): Promise<number | null> {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'exit');
    }
    return child.exitCode;
  }

  await launch();
  const origin = `http://127.0.0.1:${env.PORT}`;
  const guest = createClient(origin);
  return {
    origin,
    dataDir,
    guest,
    cli,
    halt,
    resume: launch,
    output: () => output,
    signUp: (options) => signUp({ origin, dataDir }, options),
    async waitForModel() {
      for (;;) {
        const { recognition } = (await guest.get('/health')).body;
        if (recognition === 'ready') return;
        if (recognition === 'unavailable')
          throw new Error(`The model is unavailable:\n${output}`);
        await setTimeout(200);
      }
    },
    async stop() {
      await halt('SIGKILL');
      if (!given?.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
