const GRAMS_PER_KG = 1000;

/** Small masses read in grams, so that one bottle never shows as "0.0 kg". */
export function formatMass(kg: number, locale: string): string {
  const grams = Math.round(kg * GRAMS_PER_KG);
  return grams < GRAMS_PER_KG
    ? `${grams} g`
    : `${kg.toLocaleString(locale, { maximumFractionDigits: kg < 100 ? 1 : 0 })} kg`;
}

/** The factors are too rough for more than two significant figures. */
export function formatEmissions(co2eKg: number, locale: string): string {
  return formatMass(Number(co2eKg.toPrecision(2)), locale);
}
