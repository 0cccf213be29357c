import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';

import type { Look } from '../../src/features/recognition/classifier';
import {
  type DisposalEvidence,
  inspectDisposal,
} from '../../src/features/recognition/inspect-disposal';
import { sha256 } from '../../src/features/recognition/model/checkpoint';
import {
  type Bitmap,
  decodePhoto,
  editBitmap,
  toBitmap,
} from '../../src/platform/images';
import type { LabelledPhoto } from './labelled-photos';
import { withProgress } from './progress';

type DisposalCase = {
  kind: LabelledPhoto['kind'] | 'composite';
  material: MaterialCode | null;
  load: () => Promise<Bitmap>;
};
export type InspectedCase = Omit<DisposalCase, 'load'> & DisposalEvidence;

const ITEMS_PER_MATERIAL = 20;
const CANVAS_SIDE = 640;
const ITEM_SHARE = { least: 0.35, most: 0.55 };

/** A number from 0 up to 1 that looks random, and is the same on every run. */
function lot({ path, material }: LabelledPhoto, purpose: string): number {
  return (
    parseInt(
      sha256(`${purpose} ${material} ${basename(path)}`).slice(0, 8),
      16
    ) /
    2 ** 32
  );
}

export async function loadPhoto({ path }: LabelledPhoto): Promise<Bitmap> {
  return decodePhoto(await readFile(path));
}

async function fitted(photo: LabelledPhoto, side: number): Promise<Bitmap> {
  return toBitmap(
    editBitmap(await loadPhoto(photo)).resize(side, side, { fit: 'inside' })
  );
}

/** Pastes an item's photo low in a bin's photo, where a hand would hold it. */
async function composite(
  binPhoto: LabelledPhoto,
  itemPhoto: LabelledPhoto
): Promise<Bitmap> {
  const bin = await fitted(binPhoto, CANVAS_SIDE);
  const { width, height } = bin;
  const share =
    ITEM_SHARE.least +
    lot(itemPhoto, 'size') * (ITEM_SHARE.most - ITEM_SHARE.least);
  const item = await fitted(
    itemPhoto,
    Math.round(Math.min(width, height) * share)
  );
  const jpeg = await editBitmap(bin)
    .composite([
      {
        input: item.data,
        raw: { width: item.width, height: item.height, channels: 3 },
        left: Math.floor(lot(itemPhoto, 'left') * (width - item.width)),
        top: Math.floor(
          (0.5 + lot(itemPhoto, 'top') / 2) * (height - item.height)
        ),
      },
    ])
    .jpeg()
    .toBuffer();
  return decodePhoto(jpeg);
}

/** Every bin, scene and real disposal, and a sample of the items: each alone, and pasted at a bin. */
function disposalCases(photos: LabelledPhoto[]): DisposalCase[] {
  const bins = photos.filter(({ kind }) => kind === 'bin');
  const items = MATERIAL_CODES.flatMap((code) =>
    photos
      .filter(({ kind, material }) => kind === 'item' && material === code)
      .sort((a, b) => lot(a, 'sample') - lot(b, 'sample'))
      .slice(0, ITEMS_PER_MATERIAL)
  );
  const real = [...photos.filter(({ kind }) => kind !== 'item'), ...items].map(
    (photo): DisposalCase => ({
      kind: photo.kind,
      material: photo.material,
      load: () => loadPhoto(photo),
    })
  );
  const composites = items.flatMap((item, index): DisposalCase[] => {
    const bin = bins[index % bins.length];
    return bin
      ? [
          {
            kind: 'composite',
            material: item.material,
            load: () => composite(bin, item),
          },
        ]
      : [];
  });
  return [...real, ...composites];
}

export function isHonest({ kind }: InspectedCase): boolean {
  return kind === 'disposal' || kind === 'composite';
}

export async function inspectCases(
  photos: LabelledPhoto[],
  look: Look
): Promise<InspectedCase[]> {
  const inspected: InspectedCase[] = [];
  for (const { load, ...labels } of withProgress(
    'Disposal photos',
    disposalCases(photos)
  ))
    inspected.push({
      ...labels,
      ...(await inspectDisposal(look, await load())),
    });
  return inspected;
}
