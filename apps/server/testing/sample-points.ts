import type { Position } from '@recycling/core/geo/position';
import { MATERIAL_CODES } from '@recycling/core/materials/codes';

import { points } from '../src/features/points/tables';
import type { TestServer } from './test-server';

let placed = 0;

/** A confirmed bin that takes everything, kilometres from any other unless `fields` place it. */
export async function placeBin(
  server: TestServer,
  fields: Partial<typeof points.$inferInsert> = {}
): Promise<Position & { id: string }> {
  placed += 1;
  const [point] = await server.services.db
    .insert(points)
    .values({
      name: 'Test bin',
      type: 'bin',
      materials: [...MATERIAL_CODES],
      lat: 47.1,
      lng: 9.5 + placed / 10,
      source: 'osm',
      status: 'confirmed',
      ...fields,
    })
    .returning({ id: points.id, lat: points.lat, lng: points.lng });
  return point!;
}
