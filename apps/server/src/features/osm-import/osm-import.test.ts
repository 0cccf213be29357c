import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { distanceM } from '@recycling/core/geo/position';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { lacksShared, SHARED_DIR } from '../../../testing/needs';
import { useTestServer } from '../../../testing/test-server';
import { points } from '../points/tables';
import { readPoints } from './read-points';
import { savePoints } from './save-points';

const server = useTestServer();

const quiet = () => {};
const real = (name) => path.join(SHARED_DIR, 'osm', name);
const save = (found) => savePoints(server.services.db, found.points, quiet);

function read(content) {
  const file = path.join(server.dataDir, 'download');
  writeFileSync(file, content);
  return readPoints(file, quiet);
}

const overpass = (...elements) => JSON.stringify({ elements });
const node = (id, tags = {}) => ({
  type: 'node',
  id,
  lat: 47,
  lon: 9,
  tags: { amenity: 'recycling', 'recycling:glass': 'yes', ...tags },
});

describe('importing', () => {
  it('updates by OSM id and never revives a removed point', async () => {
    const { db } = server.services;
    const first = await read(overpass(node(1), node(2), node(3)));
    expect(await save(first)).toMatchObject({ added: 3, updated: 0 });
    await db
      .update(points)
      .set({ status: 'removed' })
      .where(eq(points.osmId, 'node/3'));

    const name = { name: 'Depot' };
    expect(
      await save(await read(overpass(node(1), node(2, name), node(3, name))))
    ).toEqual({ added: 0, updated: 1, unchanged: 1, removed: 1 });
    expect(await db.select().from(points).orderBy(points.osmId)).toMatchObject([
      { name: 'Recycling bin for glass', materials: ['glass'], source: 'osm' },
      { name: 'Depot', status: 'confirmed' },
      { name: 'Recycling bin for glass', status: 'removed' },
    ]);
  });

  it('counts what it skips by reason', async () => {
    const { skipped } = await read(
      overpass(
        node(1),
        node(1),
        node(2, { access: 'private' }),
        node(3, { disused: 'yes' }),
        node(4, { amenity: undefined, 'was:amenity': 'recycling' }),
        node(5, { amenity: 'waste_basket', waste: 'dog_excrement' }),
        { ...node(6), lat: 91 },
        node(-7)
      )
    );
    expect(skipped).toEqual({
      'repeated in the file': 1,
      'not open to the public': 1,
      'no longer in use': 2,
      'only for dog waste or cigarettes': 1,
      'without a valid position': 1,
      'without an OSM id': 1,
    });
  });

  it('pins a relation at its middle, in gzipped XML with a byte order mark', async () => {
    const xml = `\uFEFF<osm>
      <node id="1" lat="10" lon="179.9"/><node id="2" lat="12" lon="-179.7"/>
      <way id="1"><nd ref="1"/><nd ref="2"/></way>
      <relation id="1"><member type="way" ref="1"/><tag k="amenity" v="recycling"/></relation>
    </osm>`;
    expect((await read(gzipSync(xml))).points).toMatchObject([
      { osmId: 'relation/1', lat: 11, lng: -179.9, materials: [] },
    ]);
  });

  it.each([
    ['it is empty', ''],
    ['it is not OSM PBF', 'lat,lon'],
    ['JSON is damaged', overpass(node(1)).slice(0, -2)],
    ['XML is damaged', '<osm><node id="1">'],
    ['not <osm>', '<html></html>'],
    ['elements.0 is malformed', overpass(null)],
    ['did not finish', '{"elements":[],"remark":"runtime error: timeout"}'],
    ['gzip data is damaged', gzipSync(overpass(node(1))).subarray(0, 40)],
  ])('names the cause: %s', async (cause, content) => {
    await expect(read(content)).rejects.toThrow(cause);
  });
});

describe.skipIf(lacksShared())('real files', { timeout: 120_000 }, () => {
  const MATERIALS =
    'glass plastic_pet plastic_hdpe paper cardboard metal_can ewaste battery organic textile general';

  // Points, those with a material, then each material. The PBF files' waste bins add to the first two and the last.
  it.each([
    [
      'czechia-2024.overpass.json.gz',
      '29438 26911 22690 24296 24283 23541 23541 4683 1710 762 2888 2783 445',
      0,
    ],
    ['salzburg-2025.geojson', '359 351 142 16 16 170 169 10 3 2 13 96 7', 0],
    ['niort-2019.geojson', '26 19 18 2 2 10 10 3 1 2 2 4 1', 0],
    ['liechtenstein-2026.osm.pbf', '11 5 2 1 1 1 1 2 1 1 1 3 0', 262],
    ['monaco-2021.osm.pbf', '16 8 8 1 1 1 1 0 0 0 0 0 0', 42],
    ['darmstadt-station-2024.osm', '4 4 4 0 0 4 4 0 0 0 0 0 4', 0],
  ])('matches the reference counts of %s', async (name, counts, wasteBins) => {
    const found = (await readPoints(real(name), quiet)).points;
    const taking = (code) =>
      found.filter(({ materials }) => materials.includes(code)).length;
    expect(
      [
        found.length - wasteBins,
        found.filter(({ materials }) => materials.length).length - wasteBins,
        ...MATERIALS.split(' ').map(
          (code) => taking(code) - (code === 'general' ? wasteBins : 0)
        ),
      ].join(' ')
    ).toBe(counts);
    if (name.startsWith('liechtenstein'))
      expect(
        distanceM(
          found.find(({ osmId }) => osmId === 'way/364548701')!,
          { lat: 47.12413, lng: 9.52245 }
        )
      ).toBeLessThan(10);
  });

  it('refuses a PBF file that is cut off or damaged', async () => {
    const bytes = readFileSync(real('monaco-2021.osm.pbf'));
    await expect(read(bytes.subarray(0, 200_000))).rejects.toThrow('cut off');
    await expect(read(bytes.fill(7, 2_000, 3_000))).rejects.toThrow('damaged');
  });
});
