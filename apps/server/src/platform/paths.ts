import { createRequire } from 'node:module';
import path from 'node:path';

// A package can resolve its own name, which gives the same folder from the source and from the bundle.
const serverRoot = path.dirname(
  createRequire(import.meta.url).resolve('@recycling/server/package.json')
);

export const MIGRATIONS_DIR = path.join(serverRoot, 'migrations');
export const ASSETS_DIR = path.join(serverRoot, 'assets');
export const BUILD_DIR = path.join(serverRoot, 'dist');
export const WEB_APP_DIR = path.join(serverRoot, '../mobile/dist/web');
