import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Picture } from './strokes';

type Props = { picture: Picture; size: number };

/** Decorative: the words beside a picture say what it shows. */
export const SvgPicture = memo(function SvgPicture({
  picture,
  size,
}: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, pointerEvents: 'none' }}
    >
      <SvgXml
        xml={`<svg viewBox="0 0 32 32">${picture.body}</svg>`}
        width={size}
        height={size}
      />
    </View>
  );
});
