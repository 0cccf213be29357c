import type { Position } from '@recycling/core/geo/position';
import { Platform } from 'react-native';

export function directionsUrl({ lat, lng }: Position): string {
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
  });
}
