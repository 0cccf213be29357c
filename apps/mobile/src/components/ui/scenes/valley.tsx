import { type ReactElement, useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors } from '../colors';

const { art } = colors;

const STARS = Array.from({ length: 46 }, (_, index) => ({
  cx: ((index * 157) % 480) - 60,
  cy: 74 - ((index * index * 29 + index * 53) % 290),
  r: index % 4 === 0 ? 1.4 : 0.8,
  opacity: index % 3 === 0 ? 0.9 : 0.5,
}));

const PINES = [
  [-34, 176, 1.3],
  [14, 178, 1.35],
  [42, 174, 0.95],
  [66, 168, 0.6],
  [292, 166, 0.6],
  [316, 174, 1],
  [346, 180, 1.4],
  [392, 178, 1.1],
] as const;

/** The dusk that every scene stands in. The frame is 360 × 200; it runs on beyond, for wider and taller boxes. */
export function Valley(): ReactElement {
  const sky = `sky${useId().replace(/\W/g, '')}`;
  return (
    <G>
      <Defs>
        <LinearGradient
          id={sky}
          x1="0"
          y1="-90"
          x2="0"
          y2="150"
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset="0" stopColor={colors.night.top} />
          <Stop offset="0.48" stopColor={art.dusk} />
          <Stop offset="0.8" stopColor={art.rose} />
          <Stop offset="1" stopColor={art.glow} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-400}
        y={-800}
        width={1160}
        height={1000}
        fill={`url(#${sky})`}
      />
      {STARS.map((star, index) => (
        <Circle key={index} {...star} fill={art.paper} />
      ))}
      <Circle
        cx={180}
        cy={118}
        r={84}
        fill={colors.gold.DEFAULT}
        opacity={0.1}
      />
      <Circle
        cx={180}
        cy={118}
        r={66}
        fill={colors.gold.DEFAULT}
        opacity={0.18}
      />
      <Circle
        cx={180}
        cy={118}
        r={50}
        fill={colors.gold.DEFAULT}
        opacity={0.95}
      />
      <Path
        d="M34 76h62a6 6 0 0 0-6-8h-9a13 13 0 0 0-24-3 9 9 0 0 0-13 5 7 7 0 0 0-10 6zM268 58h58a6 6 0 0 0-8-6 11 11 0 0 0-17-6 13 13 0 0 0-23 5 7 7 0 0 0-10 7z"
        fill={art.paper}
        opacity={0.2}
      />
      <Path
        d="M-400 130-60 126-10 100 22 114 58 92 112 132 170 142 238 134 292 96 320 112 352 98 420 128 760 130V220H-400z"
        fill={art.ridge}
      />
      <Path
        d="M-400 150-40 140Q40 118 120 146T280 140 420 142L760 150V220H-400z"
        fill={art.hill}
      />
      <Path
        d="M-400 176-20 174Q180 146 380 174L760 176V220H-400z"
        fill={art.meadow}
      />
      {PINES.map(([x, y, scale]) => (
        <Path
          key={x}
          transform={`translate(${x} ${y}) scale(${scale})`}
          d="M0-52 10-34H5L15-19H8L19-4H2V3H-2V-4H-19L-8-19H-15L-5-34H-10z"
          fill={art.pine}
        />
      ))}
      <Path
        d="M84 190l2-8 2 8 4-6v6zM262 188l1-7 3 7 4-8v8zM112 196l1-6 3 6 3-5v5z"
        fill={colors.leaf.deep}
      />
    </G>
  );
}
