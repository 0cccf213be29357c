import type { AdviceCountry, Destination } from './scheme';

export type Routes = Partial<Record<AdviceCountry, Destination>>;

/** How a material, or a kind of item, is dealt with. What a kind leaves out comes from its material. */
export type Handling = {
  why: string;
  steps?: readonly string[];
  warnings?: readonly string[];
  /** Where it goes when no country below says otherwise. */
  to?: Destination;
  /** Countries for which a source gives the answer. */
  sourced?: Routes;
  /** Countries where the answer is our best reading, with no source. */
  likely?: Routes;
  /** Set when places disagree. */
  varies?: string;
};

/** `route('cardboard', 'SE', 'IT')` */
export function route(to: Destination, ...countries: AdviceCountry[]): Routes {
  return Object.fromEntries(countries.map((country) => [country, to]));
}
