// Writes a .br and a .gz beside each compressible file of the web build, for the server to send as they are.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const BUILD = path.join(import.meta.dirname, '../dist/web');
const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

async function compress(file) {
  const bytes = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await brotli(bytes, { params }));
  await writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
}

const files = await readdir(BUILD, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|css|html|json|svg|ttf)$/.test(file))
    .map((file) => compress(path.join(BUILD, file)))
);
