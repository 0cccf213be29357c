import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/components/ui/colors';

const CORNERS =
  'M8 52V30A22 22 0 0 1 30 8H52M208 8h22a22 22 0 0 1 22 22v22M252 248v22a22 22 0 0 1-22 22H208M52 292H30A22 22 0 0 1 8 270V248';

export function ItemGuide({ isWorking }: { isWorking: boolean }): ReactElement {
  return (
    <Svg
      width="84%"
      height="100%"
      viewBox="0 0 260 300"
      fill="none"
      style={{ position: 'absolute' }}
    >
      <Path
        d={CORNERS}
        stroke={colors.ink}
        strokeOpacity={0.35}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d={CORNERS}
        stroke={isWorking ? colors.gold.DEFAULT : colors.art.paper}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
