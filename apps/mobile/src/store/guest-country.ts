import { countrySchema } from '@recycling/core/accounts/countries';
import { getLocales } from 'expo-localization';

import { createDeviceStore } from './persisted';

const useChoice = createDeviceStore<{ country: string | null }>(
  'guest-country',
  { country: null }
);

const phoneRegion =
  countrySchema.safeParse(getLocales()[0].regionCode).data ?? 'US';

export function useGuestCountry(): string {
  return useChoice((state) => state.country) ?? phoneRegion;
}

export function setGuestCountry(country: string): void {
  useChoice.setState({ country });
}
