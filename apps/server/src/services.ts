import { FEATURES } from './features/all';
import type { Services } from './features/feature';
import { Recogniser } from './features/recognition/recogniser';
import { openPlatform, type PlatformOptions } from './platform/platform';
import type { Settings } from './platform/settings';

export async function openServices(
  settings: Settings,
  options?: PlatformOptions
): Promise<Services> {
  const platform = await openPlatform(settings, options);
  const services = { ...platform, recogniser: new Recogniser(platform) };
  await platform.database.exclusively(async () => {
    for (const feature of FEATURES) await feature.prepare?.(services);
  });
  return services;
}

export async function closeServices({
  recogniser,
  database,
}: Services): Promise<void> {
  await recogniser.close();
  await database.close();
}
