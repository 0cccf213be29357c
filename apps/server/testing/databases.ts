import { randomUUID } from 'node:crypto';

import pg from 'pg';

export async function queryAt(
  url: string,
  text: string
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function createScratchDatabase(
  serverUrl = process.env.TEST_DATABASE_URL!
): Promise<{ url: string; drop(): Promise<unknown> }> {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await queryAt(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => queryAt(serverUrl, `drop database ${name} with (force)`),
  };
}
