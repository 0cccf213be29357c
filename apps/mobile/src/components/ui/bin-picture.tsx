import type { Bin } from '@recycling/core/sorting/bin';
import { type ReactElement, useMemo } from 'react';

import { binColors, colors } from './colors';
import {
  box,
  dot,
  draw,
  ink,
  line,
  type Picture,
  shadow,
  shape,
} from './pictures/strokes';
import { SvgPicture } from './pictures/svg-picture';

type Props = { bin: Pick<Bin, 'colour' | 'dropOff'>; size: number };

function wheelieBin(paint: string | null): Picture {
  const body = 'M6.5 9h19l-1.8 19q-.2 1.5-1.7 1.5H10q-1.5 0-1.7-1.5z';
  // A bin with no dependable colour is only outlined, so that it suggests none.
  const fill = paint ?? colors.well;
  const edge =
    paint === null || paint === binColors.black ? colors.muted : paint;
  return draw(
    dot([9, 28.5, 2.4], ink.grey),
    dot([23, 28.5, 2.4], ink.grey),
    shape(body, fill),
    shadow('M6.5 9h19l-.2 2.5H6.7z'),
    line(body, edge, 0.8),
    line('M13 5V3.3h6V5', edge, 1.2),
    box([4.5, 5, 23, 4], edge, 1.5)
  );
}

const DROP_OFF = draw(
  box([5, 13, 22, 16], ink.steel, 1.5),
  shape('M3 13l3-7h20l3 7z', colors.teal.DEFAULT),
  box([9.5, 16, 13, 3], ink.shade, 1.5),
  line('M16 26.5v-5M13.6 23.6l2.4-2.4 2.4 2.4', colors.teal.deep, 1.3)
);

export function BinPicture({
  bin: { colour, dropOff },
  size,
}: Props): ReactElement {
  const picture = useMemo(
    () => (dropOff ? DROP_OFF : wheelieBin(colour && binColors[colour])),
    [colour, dropOff]
  );
  return <SvgPicture picture={picture} size={size} />;
}
