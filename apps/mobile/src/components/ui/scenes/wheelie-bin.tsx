import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../colors';

type Props = { color: string; transform?: string; open?: boolean };

/** 48 wide and 66 tall, standing on its origin. */
export function WheelieBin({ color, transform, open }: Props): ReactElement {
  return (
    <G transform={transform}>
      <Circle cx={-15} cy={-4} r={5} fill={colors.ink} />
      <Circle cx={15} cy={-4} r={5} fill={colors.ink} />
      <Path d="M-21-54H21L17-6a4 4 0 0 1-4 4H-13a4 4 0 0 1-4-4z" fill={color} />
      <Path
        d="M9-54H21L17-6a4 4 0 0 1-4 4H6zM-21-54H21L20.600-49H-20.600z"
        fill={colors.ink}
        opacity={0.16}
      />
      <G transform={open ? 'rotate(-38 -24 -54)' : undefined}>
        <Rect x={-8} y={-66} width={16} height={7} rx={3} fill={color} />
        <Rect x={-24} y={-62} width={48} height={8} rx={3.5} fill={color} />
        <Rect
          x={-24}
          y={-62}
          width={48}
          height={8}
          rx={3.5}
          fill={colors.art.paper}
          opacity={0.22}
        />
      </G>
      <Circle cx={0} cy={-28} r={10.5} fill={colors.art.paper} />
      <Path
        d="M-5-23C-7-31-1-35 6-34 7-27 3-22-5-23z"
        fill={colors.leaf.deep}
      />
      <Path d="M-5-23 2-30" stroke={colors.art.paper} strokeWidth={1} />
    </G>
  );
}
