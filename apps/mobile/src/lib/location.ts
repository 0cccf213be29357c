import type { LocationFix } from '@recycling/core/geo/presence';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 20_000;

// In a browser these go to the Geolocation API, which would otherwise answer with a stale position.
const FRESH_FIX = { accuracy: Location.Accuracy.Highest, maximumAge: 0 };

export type LocationReading =
  | { status: 'found'; fix: LocationFix }
  | { status: 'not_asked' | 'denied' | 'unavailable' };

async function currentFix(): Promise<LocationFix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const { coords, mocked } = await Promise.race([
    Location.getCurrentPositionAsync(FRESH_FIX),
    new Promise<never>((_resolve, reject) => {
      timer = setTimeout(reject, FIX_TIMEOUT_MS);
    }),
  ]).finally(() => clearTimeout(timer));
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // An unknown accuracy must not pass for a good one.
    accuracyM: coords.accuracy ?? 9999,
    mocked,
  };
}

/** A fresh position, or why there is none. The permission prompt shows only with `ask`. */
export async function readLocation({
  ask,
}: {
  ask: boolean;
}): Promise<LocationReading> {
  try {
    const { status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status === 'undetermined') return { status: 'not_asked' };
    if (status === 'denied') return { status: 'denied' };
    return { status: 'found', fix: await currentFix() };
  } catch {
    return { status: 'unavailable' };
  }
}
