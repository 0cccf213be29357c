import {
  MATERIAL_CODES,
  type MaterialCode,
} from '@recycling/core/materials/codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from './chip';
import { materialColors } from './colors';
import { MATERIAL_ICONS } from './material-icon';

type Props = {
  /** Leave out when a press chooses at once. */
  selected?: readonly MaterialCode[];
  onPress: (material: MaterialCode) => void;
};

export function MaterialPicker({ selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {MATERIAL_CODES.map((material) => (
        <Chip
          key={material}
          label={t(`materials.${material}`)}
          icon={MATERIAL_ICONS[material]}
          color={materialColors[material]}
          selected={selected?.includes(material)}
          onPress={() => onPress(material)}
        />
      ))}
    </View>
  );
}
