import { BR, CA, US } from './countries/americas';
import { AU, IN, JP } from './countries/asia-pacific';
import { DE, ES, FR, GB, IT, NL, PL, SE } from './countries/europe';
import { GENERIC } from './countries/generic';
import { ADVICE_COUNTRIES, type AdviceCountry, type Scheme } from './scheme';

const SCHEMES: Record<AdviceCountry, Scheme> = {
  US,
  GB,
  DE,
  FR,
  ES,
  IT,
  NL,
  SE,
  PL,
  CA,
  AU,
  JP,
  BR,
  IN,
};

/** Null for a country that gets the generic advice. */
export function adviceCountry(
  country: string | null | undefined
): AdviceCountry | null {
  const code = country?.trim().toUpperCase();
  return ADVICE_COUNTRIES.find((known) => known === code) ?? null;
}

export function schemeOf(country: string | null | undefined): Scheme {
  const code = adviceCountry(country);
  return code ? SCHEMES[code] : GENERIC;
}
