import type { ReactElement } from 'react';
import { View } from 'react-native';

import { materialColors } from './colors';
import { Photo } from './photo';
import { Text } from './text';

const TINTS = Object.values(materialColors);

type Props = { name: string; url?: string | null; size?: number };

export function Avatar({ name, url, size = 44 }: Props): ReactElement {
  const letters = [...name];
  const hash = letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={[box, { backgroundColor: TINTS[hash % TINTS.length] }]}
    >
      {url ? (
        <Photo url={url} style={box} />
      ) : (
        <Text
          tone="ink"
          allowFontScaling={false}
          className="font-display"
          style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {letters[0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
