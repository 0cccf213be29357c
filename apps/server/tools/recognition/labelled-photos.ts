import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';

import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';
import { parse } from 'csv-parse/sync';

type Label =
  | { kind: 'item' | 'disposal'; material: MaterialCode }
  | { kind: 'bin' | 'scene'; material: null };
export type LabelledPhoto = Label & {
  path: string;
  source: string;
  mayTrain: boolean;
};
type ManifestRow = {
  file: string;
  label?: string;
  source?: string;
  licence?: string;
};

const PHOTO_FILE = /\.(jpe?g|png|webp|hei[cf])$/i;

/** Reads `items/glass`, `disposal:glass`, `bins`, `not_waste` and the like. */
function labelOf(words: string[]): Label | null {
  const names = words.map((word) => word.toLowerCase().replaceAll('-', '_'));
  const material = MATERIAL_CODES.find((code) => names.includes(code));
  if (material)
    return { kind: names.includes('disposal') ? 'disposal' : 'item', material };
  if (names.includes('bin') || names.includes('bins'))
    return { kind: 'bin', material: null };
  return names.includes('not_waste') ? { kind: 'scene', material: null } : null;
}

async function readManifest(folder: string): Promise<Map<string, ManifestRow>> {
  const path = join(folder, 'manifest.csv');
  const rows = existsSync(path)
    ? parse<ManifestRow>(await readFile(path), {
        columns: true,
        bom: true,
        skip_empty_lines: true,
      })
    : [];
  return new Map(rows.map((row) => [join(row.file), row]));
}

/** The photos under a folder, labelled by `manifest.csv` where it lists them, and otherwise by their folders' names. */
export async function findLabelledPhotos(
  folder: string
): Promise<{ photos: LabelledPhoto[]; unlabelled: string[] }> {
  const manifest = await readManifest(folder);
  const files = (await readdir(folder, { recursive: true }))
    .filter((file) => PHOTO_FILE.test(file))
    .sort();
  const photos: LabelledPhoto[] = [];
  const unlabelled: string[] = [];
  for (const file of files) {
    const row = manifest.get(file);
    const label = labelOf(row?.label?.split(':') ?? file.split(sep));
    if (label)
      photos.push({
        ...label,
        path: join(folder, file),
        source: row?.source || 'unnamed',
        mayTrain: row?.licence?.endsWith('training allowed') ?? false,
      });
    else unlabelled.push(file);
  }
  return { photos, unlabelled };
}

/** The photos in the folder that the command line names. */
export async function photosFromArguments(): Promise<LabelledPhoto[]> {
  const given = process.argv
    .slice(2)
    .find((argument) => !argument.startsWith('--'));
  // npm runs scripts from the project's root, and keeps the user's own folder in INIT_CWD.
  const folder = resolve(process.env.INIT_CWD ?? '.', given ?? '');
  const { photos = [], unlabelled = [] } =
    given && existsSync(folder) ? await findLabelledPhotos(folder) : {};
  if (unlabelled.length > 0)
    console.error(
      `Left out ${unlabelled.length} photos with no known label, such as ${unlabelled[0]}`
    );
  if (photos.length > 0) return photos;
  console.error(
    `Name a folder of photos, sorted into subfolders called ${MATERIAL_CODES.join(', ')}, bins, not-waste or disposal/MATERIAL.`
  );
  process.exit(1);
}
