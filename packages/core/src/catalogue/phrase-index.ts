import MiniSearch, { type SearchOptions } from 'minisearch';

import type { CatalogueItem } from './item';
import { CATALOGUE } from './items';
import { type Phrase, readPhrase } from './words';

/** One way to call an item: its name or a synonym. */
export type ItemPhrase = Phrase & { item: CatalogueItem };
export type WordHit = { phrase: ItemPhrase; word: string; quality: number };

const TYPO_QUALITY = 0.85;
const PREFIX_QUALITY = 0.6;

const sortedLetters = (word: string): string => [...word].sort().join('');

function phrasesOf(item: CatalogueItem): ItemPhrase[] {
  return [item.name, ...item.synonyms].map((text) => ({
    ...readPhrase(text),
    item,
  }));
}

export class PhraseIndex {
  private readonly phrases = CATALOGUE.flatMap(phrasesOf);
  private readonly vocabulary = new Set(
    this.phrases.flatMap(({ words }) => words)
  );
  private readonly index = new MiniSearch({ fields: ['text'] });

  constructor() {
    this.index.addAll(
      this.phrases.map(({ words }, id) => ({ id, text: words.join(' ') }))
    );
  }

  knows(word: string): boolean {
    return this.vocabulary.has(word);
  }

  /** The phrases that hold the word; failing that, a word it is a slip for; failing that, one it begins. */
  find(typed: string): WordHit[] {
    if (this.knows(typed)) return this.hits(typed, {}, 1);
    const slips = this.slips(typed);
    if (slips.length > 0 || typed.length < 3) return slips;
    return this.hits(typed, { prefix: true }, PREFIX_QUALITY);
  }

  /** Short words are one edit from many others, so they may only have lost a letter or swapped two. */
  private slips(typed: string): WordHit[] {
    if (typed.length < 4) return [];
    const within = (edits: number): WordHit[] =>
      this.hits(typed, { fuzzy: edits }, TYPO_QUALITY).filter(
        ({ word }) => word[0] === typed[0]
      );
    const near = within(1).filter(
      ({ word }) => typed.length > 4 || word.length > 4
    );
    const far = within(2);
    const swapped = far.filter(
      ({ word }) => sortedLetters(word) === sortedLetters(typed)
    );
    if (near.length + swapped.length > 0) return [...near, ...swapped];
    return typed.length >= 7 ? far : [];
  }

  private hits(
    typed: string,
    options: SearchOptions,
    quality: number
  ): WordHit[] {
    return this.index.search(typed, options).flatMap(({ id, terms }) => {
      const phrase = this.phrases[id as number];
      return phrase ? terms.map((word) => ({ phrase, word, quality })) : [];
    });
  }
}
