import { foldForSearch } from '../text/user-text';

const setOf = (words: string): ReadonlySet<string> => new Set(words.split(' '));

const FILLERS = setOf(
  'a an the my our your this that these those some one two three few lot i we it is are do does have got to go where how what which should please and or recycle throw away dispose put out'
);
/** In "can of beans" the thing itself comes before the link. */
const LINKS = setOf('of from with for in');
const MEASURE = /^(\d+|\d*(ml|cl|l|oz|g|kg|x|litre|liter))$/;

const US_TO_UK: Record<string, string> = {
  aluminum: 'aluminium',
  yogurt: 'yoghurt',
  moldy: 'mouldy',
  soiled: 'dirty',
  mice: 'mouse',
  knives: 'knife',
  leaves: 'leaf',
  scarves: 'scarf',
};

/** Brings a word and its plural to one form, which need not be English. */
function stem(word: string): string {
  const plain = Object.hasOwn(US_TO_UK, word) ? US_TO_UK[word] : undefined;
  // "Glasses" are never the bottle glass that "glass" means.
  if (word === 'glasses' || word.length < 3) return word;
  return (plain ?? word)
    .replace(/(x|ch|sh|ss|to|go)es$/, '$1')
    .replace(/([^s])s$/, '$1')
    .replace(/(ie|y)$/, 'i');
}

const stemsOf = (words: string): ReadonlySet<string> =>
  new Set(words.split(' ').map(stem));

/** Words that choose between items, but name none: "empty" matters to an aerosol and not to a jar. */
export const DESCRIPTIVE = stemsOf(
  'empty used old new clean dirty greasy broken dead flat crushed squashed small little big large tiny half part full stale mouldy rotten wilted fallen soft squeezed spoiled disposable clear green brown blue red white black yellow pink piece bit'
);

/** The descriptions that change an item's bin, and so are never assumed. */
export const DECISIVE = stemsOf('dirty greasy broken full soft');

/** "Shampoo" means its bottle, whereas "car" does not mean its battery. */
export const CONTAINERS = stemsOf(
  'bottle can tin jar box carton pot tub tube bag packet wrapper jug container'
);

export type Phrase = {
  words: string[];
  /** The word that names the thing: "box" in "banana box". */
  head: string | undefined;
};

export function readPhrase(text: string): Phrase {
  const tokens = foldForSearch(text)
    .replace(/'|\bcan (i|you|we)\b/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(
      (token) => token !== '' && !FILLERS.has(token) && !MEASURE.test(token)
    );
  const link = tokens.findIndex((token, at) => at > 0 && LINKS.has(token));
  const stems = (part: string[]): string[] =>
    part.filter((token) => !LINKS.has(token)).map(stem);
  const naming = (word: string): boolean => !DESCRIPTIVE.has(word);
  const words = stems(tokens);
  const lead = link < 0 ? words : stems(tokens.slice(0, link));
  return { words, head: lead.findLast(naming) ?? words.findLast(naming) };
}
