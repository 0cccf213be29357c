// The one palette. CommonJS, because Tailwind and the app config load it in Node.js.
// A `light` shade is the one to write with: it keeps a contrast of 4.5 on cards.
const colors = {
  night: { top: '#102442', bottom: '#0a1628', bar: '#162034' },
  /** Labels on bright fills. */
  ink: '#0a1628',
  card: { DEFAULT: 'rgba(44, 69, 107, 0.9)', solid: '#294167' },
  /** Sunken areas: fields, tracks, tiles inside a card. */
  well: '#172b4a',
  line: '#48638c',
  scrim: 'rgba(4, 10, 20, 0.72)',
  cream: '#e8dcc7',
  muted: '#b3c4d1',
  orange: { DEFAULT: '#E55838', deep: '#C7391A', light: '#FFAB91' },
  teal: { DEFAULT: '#36B6D3', deep: '#165664', light: '#6CD0E6' },
  gold: { DEFAULT: '#F5C45E', deep: '#C98F2B' },
  leaf: { DEFAULT: '#8FD384', deep: '#2F7355' },
  danger: '#FFA9A0',
  /** For illustrations only. */
  art: {
    dusk: '#4A4577',
    rose: '#C9675A',
    glow: '#F7A44B',
    ridge: '#39477A',
    hill: '#1F4D63',
    meadow: '#17414B',
    pine: '#0F2E3B',
    wood: '#9A6540',
    paper: '#FAF4E6',
  },
};

/** Each is light enough to write with on a card and to carry an ink label. */
const materialColors = {
  plastic_pet: '#6CD0E6',
  plastic_hdpe: '#A9B8FF',
  paper: '#F1EADD',
  cardboard: '#E5B57F',
  glass: '#7FDDB5',
  metal_can: '#C5D0DC',
  ewaste: '#D3AEF5',
  battery: '#F5C45E',
  organic: '#B2D96E',
  textile: '#F7A8C4',
  general: '#C2B8AC',
};

const binColors = {
  yellow: '#F6CE3C',
  blue: '#3F8AE0',
  green: '#43A565',
  brown: '#96623C',
  grey: '#8C96A1',
  black: '#23272E',
  white: '#F4F1EA',
  orange: '#F08A30',
  red: '#DB4A3F',
  purple: '#9367C9',
};

module.exports = { colors, materialColors, binColors };
