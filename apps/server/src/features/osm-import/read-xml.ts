import { SaxesParser, type SaxesTagPlain } from 'saxes';

import type { OsmElement } from './element';

const ELEMENT_NAMES = ['node', 'way', 'relation'];

function absorb(
  element: OsmElement,
  { name, attributes }: SaxesTagPlain
): void {
  const { k, v, lat, lon, ref, type } = attributes;
  if (name === 'tag' && k) (element.tags ??= {})[k] = v;
  else if (lat && lon)
    element.outline.push({ lat: Number(lat), lng: Number(lon) });
  else if (ref) element.parts.push(`${type ?? 'node'}/${ref}`);
}

export async function* readXml(
  text: AsyncIterable<string>
): AsyncGenerator<OsmElement[]> {
  const parser = new SaxesParser();
  const finished: OsmElement[] = [];
  let current: OsmElement | undefined;
  let root: string | undefined;

  parser.on('error', ({ message }) => {
    throw new Error(`the XML is damaged or cut off (${message})`);
  });
  parser.on('text', (remark) => {
    if (remark.includes('runtime error'))
      throw new Error(`Overpass did not finish (${remark.trim()})`);
  });
  parser.on('opentag', (tag) => {
    root ??= tag.name;
    if (root !== 'osm') throw new Error(`it holds <${root}>, not <osm>`);
    const { id, action, visible } = tag.attributes;
    const isDeleted = action === 'delete' || visible === 'false';
    if (ELEMENT_NAMES.includes(tag.name) && !isDeleted)
      current = { osmId: `${tag.name}/${id}`, outline: [], parts: [] };
    if (current) absorb(current, tag);
  });
  parser.on('closetag', ({ name }) => {
    if (!current || !ELEMENT_NAMES.includes(name)) return;
    finished.push(current);
    current = undefined;
  });

  for await (const chunk of text) {
    parser.write(chunk);
    yield finished.splice(0);
  }
  parser.close();
}
