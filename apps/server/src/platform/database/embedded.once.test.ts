import fs from 'node:fs';

import { expect, it, vi } from 'vitest';

import { createTestData } from '../../../testing/test-server';
import { openEmbedded } from './embedded';

it('syncs every commit to disk', async () => {
  const data = await createTestData();
  const database = await openEmbedded(data.env.DATA_DIR);
  await database.query('create table notes (id int)');
  const sync = vi.spyOn(fs, 'fdatasyncSync');
  for (const id of [1, 2, 3]) {
    sync.mockClear();
    await database.query('insert into notes values ($1)', [id]);
    expect(sync).toHaveBeenCalled();
  }
  await database.close();
  await data.remove();
});
