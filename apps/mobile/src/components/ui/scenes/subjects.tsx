import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { binColors, colors } from '../colors';
import { WheelieBin } from './wheelie-bin';

const { art, gold, leaf, orange, teal } = colors;

const sparkles = (
  <Path
    d="M118 70l2.500 7 7 2.500-7 2.500-2.500 7-2.500-7-7-2.500 7-2.500zM244 84l2 5 5 2-5 2-2 5-2-5-5-2 5-2zM226 44l1.500 4 4 1.500-4 1.500-1.500 4-1.500-4-4-1.500 4-1.500z"
    fill={art.paper}
  />
);
const shadow = <Ellipse cx={180} cy={181} rx={52} ry={6} fill={art.pine} />;

/** What stands in the valley, centred on x = 180 with its feet at y = 180. */
export const SUBJECTS = {
  valley: null,
  bins: (
    <G>
      <Ellipse cx={180} cy={182} rx={92} ry={7} fill={art.pine} />
      <WheelieBin
        color={teal.DEFAULT}
        transform="translate(122 180) scale(0.92)"
      />
      <WheelieBin
        color={binColors.green}
        transform="translate(238 180) scale(0.92)"
      />
      <WheelieBin
        color={orange.DEFAULT}
        transform="translate(180 184) scale(1.12)"
        open
      />
      <G transform="translate(204 84) rotate(-148)">
        <Path
          d="M-3-19h6v5c4 3 5 5 5 9v20a3 3 0 0 1-3 3H-5a3 3 0 0 1-3-3V-5c0-4 1-6 5-9z"
          fill={teal.deep}
        />
        <Rect x={-8} y={-1} width={16} height={10} fill={art.paper} />
        <Rect x={-4} y={-23} width={8} height={5} rx={1.5} fill={orange.deep} />
      </G>
      {sparkles}
    </G>
  ),
  sprout: (
    <G>
      {shadow}
      <Path d="M146 180q34-30 68 0z" fill={art.wood} />
      <Path
        d="M180 168q-4-30 2-58"
        stroke={leaf.deep}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M179 140c-26 4-42-12-44-34 26-2 42 10 44 34z" fill={leaf.deep} />
      <Path
        d="M181 122c-2-30 18-46 48-46 2 28-16 48-48 46z"
        fill={binColors.green}
      />
      <Path
        d="M181 122l32-32M179 140l-30-22"
        stroke={leaf.DEFAULT}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {sparkles}
    </G>
  ),
  trophy: (
    <G>
      {shadow}
      <Path
        d="M153 92h-16q-2 30 24 34M207 92h16q2 30-24 34"
        stroke={orange.deep}
        strokeWidth={6}
        strokeLinejoin="round"
        fill="none"
      />
      <Path
        d="M150 80h60v26q0 28-24 34v14h12v8h-36v-8h12v-14q-24-6-24-34z"
        fill={orange.DEFAULT}
      />
      <Path d="M196 80h14v26q0 28-24 34 10-14 10-34z" fill={orange.deep} />
      <Rect x={152} y={162} width={56} height={19} rx={4} fill={art.wood} />
      <Rect x={168} y={168} width={24} height={6} rx={2} fill={gold.DEFAULT} />
      <Path
        d="M180 93l4 9 10 1-7.500 7 2 10-8.500-5-8.500 5 2-10-7.500-7 10-1z"
        fill={art.paper}
      />
      {sparkles}
    </G>
  ),
  signpost: (
    <G>
      {shadow}
      <Rect x={176} y={78} width={9} height={104} rx={3} fill={art.wood} />
      <Path d="M152 88h62l14 12-14 12h-62z" fill={orange.deep} />
      <Path d="M208 120h-62l-14 12 14 12h62z" fill={teal.deep} />
      <Path
        d="M162 100h44M154 132h44"
        stroke={art.paper}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  ),
  campfire: (
    <G>
      <Ellipse
        cx={180}
        cy={181}
        rx={84}
        ry={10}
        fill={art.glow}
        opacity={0.18}
      />
      <Path
        d="M180 122c4 16 20 22 20 38a20 17 0 0 1-40 0c0-8 4-12 8-16 0 5 2 7 4 8-2-12 2-22 8-30z"
        fill={orange.DEFAULT}
      />
      <Path
        d="M181 148c2 8 9 11 9 18a10 9 0 0 1-20 0c0-7 8-10 11-18z"
        fill={art.paper}
      />
      <Path
        d="M158 182l44-8M158 174l44 8"
        stroke={art.wood}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M102 182c-2-26 6-42 20-42s20 12 20 22c8 2 10 12 8 20z"
        fill={teal.DEFAULT}
      />
      <Path
        d="M258 182c2-26-6-42-20-42s-20 12-20 22c-8 2-10 12-8 20z"
        fill={binColors.green}
      />
      <Circle cx={125} cy={128} r={11} fill={orange.light} />
      <Circle cx={235} cy={128} r={11} fill={art.wood} />
      <Path
        d="M113 130a12 12 0 0 1 23-8q-14 0-17 12zM247 130a12 12 0 0 0-23-8q14 0 17 12z"
        fill={art.pine}
      />
    </G>
  ),
  book: (
    <G>
      {shadow}
      <Path d="M118 132h124v46h-52q-10 6-20 0h-52z" fill={orange.deep} />
      <Path d="M180 130q-24-14-56-8v48q32-6 56 6z" fill={art.paper} />
      <Path d="M180 130q24-14 56-8v48q-32-6-56 6z" fill={colors.cream} />
      <Path
        d="M134 135q20-2 36 5M134 146q20-2 36 5M134 157q20-2 36 5M226 135q-20-2-36 5M226 146q-20-2-36 5"
        stroke={colors.line}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M180 130c-16-2-26-12-26-26 16 0 26 10 26 26zM180 122c-2-22 10-36 30-38 2 22-10 36-30 38z"
        fill={leaf.deep}
      />
      {sparkles}
    </G>
  ),
  letterbox: (
    <G>
      {shadow}
      <Rect x={175} y={136} width={10} height={46} rx={3} fill={art.wood} />
      <Path d="M162 96h42a18 18 0 0 1 18 18v26h-60z" fill={teal.DEFAULT} />
      <Path d="M144 140v-26a18 18 0 0 1 36 0v26z" fill={teal.deep} />
      <Path d="M198 122V78h20v13h-16v31z" fill={orange.deep} />
      <Rect x={134} y={114} width={36} height={23} rx={2} fill={art.paper} />
      <Path
        d="M135 115l17 13 17-13"
        stroke={gold.deep}
        strokeWidth={1.5}
        fill="none"
      />
    </G>
  ),
  clouds: (
    <G>
      <Path
        d="M112 128a18 18 0 0 1 4-35 28 28 0 0 1 48-16 36 36 0 0 1 64 12 20 20 0 0 1 16 39z"
        fill={colors.muted}
      />
      <Path
        d="M112 128a18 18 0 0 1-12-12h160a20 20 0 0 1-16 12z"
        fill={colors.line}
        opacity={0.4}
      />
      <Path
        d="M140 140l-4 11M166 146l-4 11M192 140l-4 11M218 146l-4 11M152 164l-3 8M202 164l-3 8"
        stroke={teal.light}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  ),
};
