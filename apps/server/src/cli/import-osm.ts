import type { Command } from 'commander';

import {
  type FilePoints,
  readPoints,
} from '../features/osm-import/read-points';
import { type Saved, savePoints } from '../features/osm-import/save-points';
import { withServices } from './with-services';

function summarise({ points, skipped }: FilePoints, saved: Saved): string {
  const reasons = Object.entries({
    ...skipped,
    'removed from the map earlier': saved.removed,
  }).filter(([, count]) => count > 0);
  const total = reasons.reduce((sum, [, count]) => sum + count, 0);
  const lines = [
    `Added ${saved.added}, updated ${saved.updated}, unchanged ${saved.unchanged}, skipped ${total}.`,
    ...reasons.map(([reason, count]) => `  ${count} skipped: ${reason}`),
  ];
  const bare = points.filter(({ materials }) => materials.length === 0).length;
  if (bare > 0)
    lines.push(
      `Points with no known material, which cannot verify an action: ${bare}.`
    );
  if (points.length + total === 0)
    lines.push('The file holds no recycling points or waste bins.');
  return lines.join('\n');
}

export function addImportOsmCommand(program: Command): void {
  program
    .command('import-osm')
    .description('add or update recycling points from an OpenStreetMap file')
    .argument(
      '<file>',
      '.osm.pbf, .osm, Overpass JSON or GeoJSON, gzipped or not'
    )
    .action(async (file: string) => {
      const found = await readPoints(file, console.error);
      await withServices(async ({ db }) => {
        const saved = await savePoints(db, found.points, console.error);
        console.log(summarise(found, saved));
      });
    });
}
