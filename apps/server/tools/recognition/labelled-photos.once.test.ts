import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { findLabelledPhotos } from './labelled-photos';

function folderOf(files: Record<string, string>): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'recycling-photos-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [file, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
    writeFileSync(path.join(folder, file), text);
  }
  return folder;
}

it('labels photos by their folders, and clears none of those for training', async () => {
  const files = [
    'Glass/a.JPG',
    'bins/b.png',
    'disposal/paper/c.heic',
    'items/metal-can/d.webp',
    'misc/e.jpg',
    'not-waste/f.jpg',
    'notes.txt',
  ];
  const { photos, unlabelled } = await findLabelledPhotos(
    folderOf(Object.fromEntries(files.map((file) => [file, ''])))
  );
  expect(photos.map(({ kind, material }) => `${kind} ${material}`)).toEqual([
    'item glass',
    'bin null',
    'disposal paper',
    'item metal_can',
    'scene null',
  ]);
  expect(photos.some(({ mayTrain }) => mayTrain)).toBe(false);
  expect(unlabelled).toEqual([path.join('misc', 'e.jpg')]);
});

it('prefers the manifest, and trains only where its licence allows', async () => {
  const manifest =
    'file,label,source,licence\r\na.jpg,disposal:glass,town,"MIT, 2019; training allowed"\r\npaper/b.jpg,battery,shop,evaluation only\r\n';
  const { photos } = await findLabelledPhotos(
    folderOf({ 'a.jpg': '', 'paper/b.jpg': '', 'manifest.csv': manifest })
  );
  expect(photos).toMatchObject([
    { kind: 'disposal', material: 'glass', source: 'town', mayTrain: true },
    { kind: 'item', material: 'battery', source: 'shop', mayTrain: false },
  ]);
});
