export const SORT_QUIZ = 'sort-quiz';
export const BIN_DROP = 'bin-drop';

export const MINI_GAMES = [
  { id: SORT_QUIZ, title: 'Sort it' },
  { id: BIN_DROP, title: 'Bin drop' },
] as const;
export type MiniGameId = (typeof MINI_GAMES)[number]['id'];
