import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { colors } from '@/components/ui/colors';

const BIN =
  'M70 26h200v30H70zM82 56l16 236q1 14 15 14h114q14 0 15-14l16-236M140 26V12h60v14';
const ITEM = 'M14 270a68 68 0 1 0 136 0 68 68 0 1 0-136 0';

type OutlineProps = {
  d: string;
  color: string;
  label: string;
  at: [number, number];
};

function Outline({ d, color, label, at: [x, y] }: OutlineProps): ReactElement {
  return (
    <G>
      <Path
        d={d}
        stroke={colors.ink}
        strokeOpacity={0.35}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Path
        d={d}
        stroke={color}
        strokeWidth={3}
        strokeDasharray="9 8"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={x - 30} y={y - 13} width={60} height={26} rx={13} fill={color} />
      <Text
        x={x}
        y={y + 5}
        textAnchor="middle"
        fontFamily="SourceSansBold"
        fontSize={15}
        fill={colors.ink}
      >
        {label}
      </Text>
    </G>
  );
}

/** Where the bin and the item should sit in a disposal photo. */
export function DisposalGuide(): ReactElement {
  const { t } = useTranslation('verify');
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 290 360"
      fill="none"
      style={{ position: 'absolute' }}
    >
      <Outline
        d={BIN}
        color={colors.art.paper}
        label={t('photo.guideBin')}
        at={[170, 88]}
      />
      <Outline
        d={ITEM}
        color={colors.gold.DEFAULT}
        label={t('photo.guideItem')}
        at={[82, 338]}
      />
    </Svg>
  );
}
