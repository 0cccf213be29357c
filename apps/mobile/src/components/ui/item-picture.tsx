import { lazy, type ReactElement, Suspense } from 'react';
import { View } from 'react-native';

import type { ItemPictureProps } from './pictures/drawn-item';

// On the web, whatever two routes import is loaded at start-up, and Home needs none of these pictures.
const DrawnItem = lazy(() => import('./pictures/drawn-item'));

export function ItemPicture(props: ItemPictureProps): ReactElement {
  return (
    <Suspense
      fallback={<View style={{ width: props.size, height: props.size }} />}
    >
      <DrawnItem {...props} />
    </Suspense>
  );
}
