import { pipeline, type Readable, type TransformCallback } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';

import type { OsmElement, Tags } from './element';

type PbfItem = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
  | { type?: undefined }
);

/** The library throws from inside the stream, where no caller could catch it. */
class PbfDecoder extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    done: TransformCallback
  ): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(new Error(`a PBF block is damaged (${(error as Error).message})`));
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch {
      done(new Error('the PBF data is cut off in the middle of a block'));
    }
  }
}

function toElement(item: PbfItem): OsmElement {
  const element: OsmElement = {
    osmId: `${item.type}/${item.id}`,
    tags: item.tags,
    outline: [],
    parts: [],
  };
  if (item.type === 'node')
    element.outline = [{ lat: item.lat, lng: item.lon }];
  if (item.type === 'way') element.parts = item.refs.map((id) => `node/${id}`);
  if (item.type === 'relation')
    element.parts = item.members.map(({ type, ref }) => `${type}/${ref}`);
  return element;
}

export async function* readPbf(bytes: Readable): AsyncGenerator<OsmElement[]> {
  // An error of either stream surfaces in the loop.
  const blocks: AsyncIterable<PbfItem[]> = pipeline(
    bytes,
    new PbfDecoder(),
    () => {}
  );
  for await (const block of blocks)
    yield block.filter(({ type }) => type).map(toElement);
}
