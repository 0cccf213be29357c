import {
  knownPosition,
  latSchema,
  lngSchema,
  type Position,
  wrapLng,
} from '@recycling/core/geo/position';

export type Tags = Record<string, string | undefined>;

/** An OSM object, whatever form the file has. */
export type OsmElement = {
  /** Like `node/123`: nodes, ways and relations are numbered separately. */
  osmId: string;
  tags?: Tags;
  /** Where it lies, as far as the file says so in place. */
  outline: Position[];
  /** The ids of its nodes or members, whose positions stand elsewhere in the file. */
  parts: string[];
};

/** Each call reads the file from its start, in batches. */
export type ElementSource = () =>
  AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>;

function isOnEarth(position: Position): boolean {
  return (
    latSchema.safeParse(position.lat).success &&
    lngSchema.safeParse(position.lng).success
  );
}

function midrange(values: number[]): number {
  const least = values.reduce((one, other) => Math.min(one, other));
  const most = values.reduce((one, other) => Math.max(one, other));
  return (least + most) / 2;
}

/** OSM's precision, so that every form of a file gives the same position. */
const roundDegrees = (degrees: number): number => Number(degrees.toFixed(7));

/** The middle of the bounding box, like Overpass's `center`, also across the antimeridian. */
export function middleOf(outline: Position[]): Position | null {
  const [first] = outline;
  if (!first || !outline.every(isOnEarth)) return null;
  const eastward = midrange(outline.map(({ lng }) => wrapLng(lng - first.lng)));
  return knownPosition({
    lat: roundDegrees(midrange(outline.map(({ lat }) => lat))),
    lng: roundDegrees(wrapLng(first.lng + eastward)),
  });
}
