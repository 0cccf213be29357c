import type { Services } from '../features/feature';
import { readSettings } from '../platform/settings';

/** Opens the data for one command and closes it after. Loaded late, so that `--help` answers at once. */
export async function withServices(
  work: (services: Services) => Promise<void>
): Promise<void> {
  const { closeServices, openServices } = await import('../services');
  const services = await openServices(readSettings());
  try {
    await work(services);
  } finally {
    await closeServices(services);
  }
}
