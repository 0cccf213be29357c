import type { MaterialCode } from '@recycling/core/materials/codes';
import type { ReactElement } from 'react';

import { pictureOf } from './pictures/picture-of';
import { SvgPicture } from './pictures/svg-picture';

type Props = { itemId?: string | null; material?: MaterialCode; size: number };

/** Pulls in the catalogue and every picture, so keep it off Home. */
export function ItemPicture({
  itemId,
  material,
  size,
}: Props): ReactElement | null {
  const picture = pictureOf(itemId, material);
  return picture ? <SvgPicture picture={picture} size={size} /> : null;
}
