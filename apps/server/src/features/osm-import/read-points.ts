import type { Position } from '@recycling/core/geo/position';
import { ZodError } from 'zod';

import { OperatorError } from '../../platform/errors';
import { type ElementSource, middleOf, type OsmElement } from './element';
import { openOsmFile } from './open-file';
import { describePoint, type Description, isCandidate } from './tags';

export type ImportedPoint = Description & Position & { osmId: string };
export type Progress = (line: string) => void;
export type FilePoints = {
  points: ImportedPoint[];
  /** How many were left out, by reason. */
  skipped: Record<string, number>;
};

const OSM_ID = /^(node|way|relation)\/[1-9]\d{0,18}$/;
const PROGRESS_STEP = 250_000;
/** A relation's ways, then their nodes. */
const PART_LEVELS = 2;

async function collect(
  source: ElementSource,
  isWanted: (element: OsmElement) => boolean,
  progress: Progress
): Promise<OsmElement[]> {
  const wanted: OsmElement[] = [];
  let count = 0;
  for await (const batch of source())
    for (const element of batch) {
      if (isWanted(element)) wanted.push(element);
      count += 1;
      if (count % PROGRESS_STEP === 0) progress(`  ${count} objects read`);
    }
  return wanted;
}

/** Reads the file again for the few parts needed, so that memory does not grow with its size. */
async function fillOutlines(
  source: ElementSource,
  elements: OsmElement[],
  progress: Progress
): Promise<void> {
  let open = elements.filter(({ outline }) => outline.length === 0);
  for (let level = 0; level < PART_LEVELS; level += 1) {
    open = open.filter(({ parts }) => parts.length > 0);
    if (open.length === 0) return;
    progress(`Looking up the outlines of ${open.length} areas`);
    const ids = new Set(open.flatMap(({ parts }) => parts));
    const found = await collect(
      source,
      ({ osmId }) => ids.has(osmId),
      progress
    );
    const byId = new Map(found.map((part) => [part.osmId, part]));
    for (const element of open) {
      const parts = element.parts.flatMap((id) => byId.get(id) ?? []);
      element.outline = element.outline.concat(
        parts.flatMap((part) => part.outline)
      );
      element.parts = parts.flatMap((part) => part.parts);
    }
  }
}

function toPoint({
  osmId,
  tags = {},
  outline,
}: OsmElement): ImportedPoint | { skipped: string } {
  const description = describePoint(tags);
  if ('skipped' in description) return description;
  if (!OSM_ID.test(osmId)) return { skipped: 'without an OSM id' };
  const position = middleOf(outline);
  return position
    ? { osmId, ...description, ...position }
    : { skipped: 'without a valid position' };
}

function causeOf(error: unknown): string {
  if (error instanceof ZodError)
    return `${error.issues[0]?.path.join('.')} is malformed (${error.issues[0]?.message})`;
  const { code, message } = error as NodeJS.ErrnoException;
  if (error instanceof SyntaxError)
    return `the JSON is damaged or cut off (${message})`;
  if (code === 'ENOENT') return 'there is no such file';
  if (code === 'EISDIR') return 'it is a folder';
  if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA')
    return 'its text is not UTF-8';
  if (code?.startsWith('Z_'))
    return `the gzip data is damaged or cut off (${message})`;
  return message;
}

async function readCandidates(
  file: string,
  progress: Progress
): Promise<OsmElement[]> {
  try {
    const source = await openOsmFile(file);
    const candidates = await collect(
      source,
      ({ tags }) => tags !== undefined && isCandidate(tags),
      progress
    );
    await fillOutlines(source, candidates, progress);
    return candidates;
  } catch (error) {
    throw new OperatorError(
      `Cannot import ${file}: ${causeOf(error)}. Nothing was changed.`
    );
  }
}

export async function readPoints(
  file: string,
  progress: Progress
): Promise<FilePoints> {
  progress(`Reading ${file}`);
  const points = new Map<string, ImportedPoint>();
  const skipped: FilePoints['skipped'] = {};
  const skip = (reason: string): void => {
    skipped[reason] = (skipped[reason] ?? 0) + 1;
  };
  for (const point of (await readCandidates(file, progress)).map(toPoint)) {
    if ('skipped' in point) skip(point.skipped);
    else if (points.has(point.osmId)) skip('repeated in the file');
    else points.set(point.osmId, point);
  }
  return { points: [...points.values()], skipped };
}
