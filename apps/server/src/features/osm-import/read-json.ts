import type { Position } from '@recycling/core/geo/position';
import * as z from 'zod';

import type { OsmElement, Tags } from './element';

const recordSchema = z.record(z.string(), z.unknown());
const idSchema = z.union([z.string(), z.number()]);

const overpassSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(
    z.looseObject({
      type: z.string(),
      id: idSchema,
      tags: recordSchema.nullish(),
      nodes: z.array(idSchema).nullish(),
      members: z
        .array(z.looseObject({ type: z.string(), ref: idSchema }))
        .nullish(),
    })
  ),
});

const featureSchema = z.object({
  id: idSchema.nullish(),
  properties: recordSchema.nullish(),
  geometry: z.object({ coordinates: z.unknown().optional() }).nullish(),
});
const collectionSchema = z.object({ features: z.array(featureSchema) });

const SHORT_TYPES: Tags = { n: 'node', w: 'way', r: 'relation' };

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function toTags(record: Record<string, unknown>): Tags {
  return Object.fromEntries(
    Object.entries(record)
      .filter(([, value]) => value !== null && !isRecord(value))
      .map(([key, value]) => [key, String(value)])
  );
}

/** Anything but a number makes the position invalid, where `Number` would read null as 0. */
function degrees(value: unknown): number {
  if (typeof value === 'string' && value.trim()) return Number(value);
  return typeof value === 'number' ? value : NaN;
}

/** Covers `out body`, `out center`, `out bb` and `out geom`. */
function overpassOutline(value: unknown): Position[] {
  if (Array.isArray(value)) return value.flatMap(overpassOutline);
  if (!isRecord(value)) return [];
  if (value.lat != null)
    return [{ lat: degrees(value.lat), lng: degrees(value.lon) }];
  if (value.minlat != null)
    return overpassOutline([
      { lat: value.minlat, lon: value.minlon },
      { lat: value.maxlat, lon: value.maxlon },
    ]);
  return overpassOutline([
    value.center,
    value.bounds,
    value.geometry,
    value.members,
  ]);
}

function fromOverpass(document: unknown): OsmElement[] {
  const { remark, elements } = overpassSchema.parse(document);
  if (remark?.includes('runtime error'))
    throw new Error(`Overpass did not finish (${remark})`);
  return elements.map((element) => ({
    osmId: `${element.type}/${element.id}`,
    tags: toTags(element.tags ?? {}),
    outline: overpassOutline(element),
    parts:
      element.nodes?.map((id) => `node/${id}`) ??
      element.members?.map(({ type, ref }) => `${type}/${ref}`) ??
      [],
  }));
}

function geoJsonOutline(coordinates: unknown): Position[] {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return [];
  return Array.isArray(coordinates[0])
    ? coordinates.flatMap(geoJsonOutline)
    : [{ lng: degrees(coordinates[0]), lat: degrees(coordinates[1]) }];
}

/** overpass-turbo writes `way/1`. osmium writes `w1`, or for an area `a` and twice the id, plus one for a relation. */
function featureId(id: string, tags: Tags): string {
  const type = tags['@type'] ?? tags.osm_type;
  const given = tags['@id'] ?? tags.osm_id ?? (id || tags.id) ?? '';
  if (type && /^\d+$/.test(given)) return `${type}/${given}`;
  const [, letter, digits] = /^([nwra])(\d+)$/.exec(given) ?? [];
  if (!letter) return given;
  if (letter !== 'a') return `${SHORT_TYPES[letter]}/${digits}`;
  const area = Number(digits);
  return `${area % 2 ? 'relation' : 'way'}/${Math.floor(area / 2)}`;
}

function fromFeature({
  id,
  properties,
  geometry,
}: z.infer<typeof featureSchema>): OsmElement {
  const nested = isRecord(properties?.tags) ? properties.tags : {};
  const tags = toTags({ ...properties, ...nested });
  return {
    osmId: featureId(String(id ?? ''), tags),
    tags,
    outline: geoJsonOutline(geometry?.coordinates),
    parts: [],
  };
}

/** Overpass JSON or GeoJSON. */
export function readJson(text: string): OsmElement[] {
  const document: Record<string, unknown> = JSON.parse(text);
  if ('elements' in document) return fromOverpass(document);
  if ('features' in document)
    return collectionSchema.parse(document).features.map(fromFeature);
  if (document.type === 'Feature')
    return [fromFeature(featureSchema.parse(document))];
  throw new Error('the JSON has neither "elements" nor "features"');
}
