import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { SUBJECTS } from './subjects';
import { Valley } from './valley';

export type SceneName = keyof typeof SUBJECTS;

type Props = {
  name: SceneName;
  /** Leave out to fill the parent. */
  height?: number;
  /** More SVG, drawn in the 360 × 200 frame. */
  children?: ReactNode;
};

/** A storybook illustration that keeps its subject whole in a box of any shape. */
export const Scene = memo(function Scene({
  name,
  height,
  children,
}: Props): ReactElement {
  return (
    <View
      aria-hidden
      className={
        height ? 'overflow-hidden' : 'absolute inset-0 overflow-hidden'
      }
      style={{ height }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="30 28 300 172"
        preserveAspectRatio="xMidYMax meet"
      >
        <Valley />
        {SUBJECTS[name]}
        {children}
      </Svg>
    </View>
  );
});
