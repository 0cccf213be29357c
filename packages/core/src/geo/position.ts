import * as z from 'zod';

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);

export type Position = { lat: number; lng: number };

/** `west` is greater than `east` when the box crosses the antimeridian. */
export type Box = { west: number; south: number; east: number; north: number };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Exactly 0, 0 is what devices and exports write for "unknown". */
export function knownPosition({
  lat,
  lng,
}: {
  lat?: number | null;
  lng?: number | null;
}): Position | null {
  return lat == null || lng == null || (lat === 0 && lng === 0)
    ? null
    : { lat, lng };
}

/** Great-circle distance in metres. */
export function distanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function wrapLng(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Where one arrives after `metres` along the great circle that leaves on `bearing` (degrees from north). */
export function moveBy(from: Position, metres: number, bearing = 0): Position {
  const arc = metres / EARTH_RADIUS_M;
  const start = from.lat * RADIANS;
  const heading = bearing * RADIANS;
  const lat = Math.asin(
    Math.sin(start) * Math.cos(arc) +
      Math.cos(start) * Math.sin(arc) * Math.cos(heading)
  );
  const turn = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(start),
    Math.cos(arc) - Math.sin(start) * Math.sin(lat)
  );
  return { lat: lat / RADIANS, lng: wrapLng(from.lng + turn / RADIANS) };
}

/** The smallest box that holds every position within `radiusM` of `centre`. */
export function boxAround(centre: Position, radiusM: number): Box {
  const arc = radiusM / EARTH_RADIUS_M;
  const south = centre.lat - arc / RADIANS;
  const north = centre.lat + arc / RADIANS;
  if (south <= -90 || north >= 90) {
    return {
      west: -180,
      south: Math.max(south, -90),
      east: 180,
      north: Math.min(north, 90),
    };
  }
  const reach =
    Math.asin(Math.sin(arc) / Math.cos(centre.lat * RADIANS)) / RADIANS;
  return {
    west: wrapLng(centre.lng - reach),
    south,
    east: wrapLng(centre.lng + reach),
    north,
  };
}

/** The same area as one or two boxes that do not cross the antimeridian. */
export function splitAtAntimeridian(box: Box): Box[] {
  return box.west <= box.east
    ? [box]
    : [
        { ...box, east: 180 },
        { ...box, west: -180 },
      ];
}
