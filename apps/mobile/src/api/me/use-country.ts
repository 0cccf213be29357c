import { useGuestCountry } from '@/store/guest-country';

import { useMe } from './use-me';

/** The user's home country, or a guest's: the phone's region until they choose another. */
export function useCountry(): string {
  const guestCountry = useGuestCountry();
  return useMe().data?.country ?? guestCountry;
}
