import path from 'node:path';

import { spawnServer } from '../../../server/testing/spawn-server';

const { origin, dataDir, stop } = await spawnServer({
  bin: path.join(import.meta.dirname, '../../../../bin/gamified-recycling.js'),
});
process.once('disconnect', () => void stop());
process.send!({ origin, dataDir });
