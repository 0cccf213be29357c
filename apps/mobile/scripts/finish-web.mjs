// Tells the service worker what the web build holds, then compresses it for the server to send as it is.
import { createHash } from 'node:crypto';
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

async function listForServiceWorker(names) {
  const files = names
    .filter((name) =>
      /^(_expo|assets).*\.(js|css|ttf)$|^index\.html$/.test(name)
    )
    .map((name) => `/${name.replaceAll(path.sep, '/')}`);
  const id = createHash('sha256').update(files.join()).digest('hex');
  const worker = path.join(BUILD, 'sw.js');
  const source = await readFile(worker, 'utf8');
  await writeFile(
    worker,
    source.replace(
      /(?<=const BUILD = ).*;/,
      () => `${JSON.stringify({ id, files })};`
    )
  );
}

const files = await readdir(BUILD, { recursive: true });
await listForServiceWorker(files);
await Promise.all(
  files
    .filter((file) => /\.(js|css|html|json|svg|ttf)$/.test(file))
    .map((file) => compress(path.join(BUILD, file)))
);
