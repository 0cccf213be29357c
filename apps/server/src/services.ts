import type { Services } from './features/feature';
import { Recogniser } from './features/recognition/recogniser';
import { openPlatform, type PlatformOptions } from './platform/platform';
import type { Settings } from './platform/settings';

export async function openServices(
  settings: Settings,
  options?: PlatformOptions
): Promise<Services> {
  const platform = await openPlatform(settings, options);
  return { ...platform, recogniser: new Recogniser(platform) };
}

export async function closeServices({
  recogniser,
  database,
}: Services): Promise<void> {
  // The database goes first: ending the worker while it loads the model can end the process.
  await database.close();
  await recogniser.close();
}
