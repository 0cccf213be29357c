import { binColors, colors, materialColors } from '../colors';

/** SVG markup on a 32 × 32 canvas, as the emoji set has it. */
export type Picture = { body: string };

export const ink = {
  ...binColors,
  dark: colors.art.dusk,
  shade: colors.ink,
  paper: colors.art.paper,
  water: materialColors.plastic_pet,
  lilac: materialColors.plastic_hdpe,
  card: materialColors.cardboard,
  mint: materialColors.glass,
  steel: materialColors.metal_can,
  pink: materialColors.textile,
  lime: materialColors.organic,
  copper: colors.gold.deep,
};

export const draw = (...parts: string[]): Picture => ({ body: parts.join('') });

export const shape = (path: string, fill: string, opacity = 1): string =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;

export const line = (path: string, stroke: string, width = 1): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

type Frame = [x: number, y: number, width: number, height: number];

export const box = (
  [x, y, width, height]: Frame,
  fill: string,
  radius = 0
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const dot = (
  [x, y, rx, ry = rx]: [number, number, number, number?],
  fill: string
): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const shadow = (path: string): string => shape(path, ink.shade, 0.18);

export const shine = (path: string): string =>
  `<g opacity=".55">${line(path, ink.white, 1.2)}</g>`;

export const tilt = (degrees: number, ...parts: string[]): string =>
  `<g transform="rotate(${degrees} 16 16)">${parts.join('')}</g>`;

export const bolt = (fill: string): string =>
  shape('M17 12l-4 6h2.6l-.8 5 4.2-6.5h-2.6z', fill);
