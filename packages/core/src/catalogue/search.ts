import type { MaterialCode } from '../materials/codes';
import { SURE_CONFIDENCE } from '../scans/schemas';
import type { CatalogueItem } from './item';
import { CATALOGUE } from './items';
import { type ItemPhrase, PhraseIndex, type WordHit } from './phrase-index';
import {
  CONTAINERS,
  DECISIVE,
  DESCRIPTIVE,
  type Phrase,
  readPhrase,
} from './words';

export type ItemMatch = { item: CatalogueItem; confidence: number };

const MAX_MATCHES = 8;
const MAX_WORDS = 12;
const WEAKEST_MATCH = 0.25;
const LEAST_EXPLAINED = 0.34;
/** Two materials that score this close make the answer a guess. */
const TIE = 0.04;
const GUESS = SURE_CONFIDENCE - 0.05;

/** What a word such as "glass" in "glass shampoo bottle" allows the item to be. */
const MADE_OF = new Map<string, readonly MaterialCode[]>([
  ['plastic', ['plastic_pet', 'plastic_hdpe', 'general', 'ewaste']],
  ['glass', ['glass', 'general']],
  ['paper', ['paper', 'cardboard', 'general']],
  ['cardboard', ['cardboard', 'general']],
  ['metal', ['metal_can', 'general', 'ewaste']],
  ['steel', ['metal_can', 'general', 'ewaste']],
  ['aluminium', ['metal_can', 'general']],
  ['electric', ['ewaste', 'battery']],
  ['electronic', ['ewaste', 'battery']],
]);

let builtIndex: PhraseIndex | undefined;

type Query = Phrase & { weights: Map<string, number> };
type Hits = Map<string, WordHit>;

const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** Mends "tooth brush" and "waterbottle". */
function respace({ words, head }: Phrase, index: PhraseIndex): Phrase {
  const mended: string[] = [];
  let mendedHead = head;
  for (const word of words) {
    const previous = mended.at(-1);
    if (previous && index.knows(previous + word)) {
      mended[mended.length - 1] = previous + word;
      if (head === word) mendedHead = previous + word;
      continue;
    }
    const cut = index.knows(word)
      ? -1
      : [...word].findIndex(
          (_, at) =>
            at >= 3 &&
            word.length - at >= 3 &&
            index.knows(word.slice(0, at)) &&
            index.knows(word.slice(at))
        );
    mended.push(...(cut < 0 ? [word] : [word.slice(0, cut), word.slice(cut)]));
    if (head === word) mendedHead = mended.at(-1);
  }
  return { words: mended, head: mendedHead };
}

function shareOfPhrase(phrase: ItemPhrase, hits: Hits): number {
  const quality = new Map(
    [...hits.values()].map((hit) => [hit.word, hit.quality])
  );
  const weight = (word: string): number => {
    if (quality.has(word)) return 1;
    if (DECISIVE.has(word)) return 1.2;
    return DESCRIPTIVE.has(word) ? 0.2 : CONTAINERS.has(word) ? 0.5 : 1.2;
  };
  return (
    sum(phrase.words.map((word) => quality.get(word) ?? 0)) /
    sum(phrase.words.map(weight))
  );
}

function scorePhrase(query: Query, phrase: ItemPhrase, hits: Hits): number {
  if ([...hits.values()].every(({ word }) => DESCRIPTIVE.has(word))) return 0;
  const explained =
    sum([...hits.keys()].map((word) => query.weights.get(word) ?? 0)) /
    sum([...query.weights.values()]);
  if (explained < LEAST_EXPLAINED) return 0;
  const namesAnotherThing = query.head !== undefined && !hits.has(query.head);
  const madeOfAnother = query.words.some(
    (word) =>
      !hits.has(word) &&
      MADE_OF.get(word)?.includes(phrase.item.material) === false
  );
  return (
    shareOfPhrase(phrase, hits) *
    (0.35 + 0.65 * explained) *
    (namesAnotherThing ? 0.6 : 1) *
    (madeOfAnother ? 0.5 : 1)
  );
}

function scorePhrases(typed: Phrase, index: PhraseIndex): ItemMatch[] {
  const query: Query = { ...typed, weights: new Map() };
  const hitsByPhrase = new Map<ItemPhrase, Hits>();
  for (const word of query.words) {
    const hits = index.find(word);
    // An unknown word is most often a brand, which takes little from the rest.
    query.weights.set(
      word,
      DESCRIPTIVE.has(word) ? 0.3 : hits.length > 0 ? 1 : 0.7
    );
    for (const hit of hits) {
      hitsByPhrase.set(
        hit.phrase,
        (hitsByPhrase.get(hit.phrase) ?? (new Map() as Hits)).set(word, hit)
      );
    }
  }
  return [...hitsByPhrase].map(([phrase, hits]) => ({
    item: phrase.item,
    confidence: scorePhrase(query, phrase, hits),
  }));
}

function scoreItems(text: string): ItemMatch[] {
  const index = (builtIndex ??= new PhraseIndex());
  const { words, head } = readPhrase(text);
  const typed = { words: words.slice(0, MAX_WORDS), head };
  const best = new Map<CatalogueItem, number>();
  for (const reading of [typed, respace(typed, index)]) {
    for (const { item, confidence } of scorePhrases(reading, index)) {
      best.set(item, Math.max(best.get(item) ?? 0, confidence));
    }
  }
  return CATALOGUE.map((item) => ({ item, confidence: best.get(item) ?? 0 }))
    .filter(({ confidence }) => confidence >= WEAKEST_MATCH)
    .sort((a, b) => b.confidence - a.confidence);
}

/** The items that the text may mean, likeliest first; none for nonsense. */
export function searchItems(text: string): ItemMatch[] {
  const matches = scoreItems(text);
  const [first] = matches;
  if (!first) return [];
  const tied = matches.some(
    ({ item, confidence }) =>
      item.material !== first.item.material &&
      first.confidence - confidence < TIE
  );
  const scale = tied ? Math.min(1, GUESS / first.confidence) : 1;
  return matches.slice(0, MAX_MATCHES).map(({ item, confidence }) => ({
    item,
    confidence: Math.round(confidence * scale * 100) / 100,
  }));
}
