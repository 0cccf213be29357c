import type { MaterialCode } from '@recycling/core/materials/codes';
import type { ReactElement } from 'react';

import { pictureOf } from './picture-of';
import { SvgPicture } from './svg-picture';

export type ItemPictureProps = {
  itemId?: string | null;
  material?: MaterialCode;
  size: number;
};

export default function DrawnItem({
  itemId,
  material,
  size,
}: ItemPictureProps): ReactElement | null {
  const picture = pictureOf(itemId, material);
  return picture ? <SvgPicture picture={picture} size={size} /> : null;
}
