import type { MaterialCode } from '@recycling/core/materials/codes';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Milk from 'lucide-react-native/icons/milk';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { materialColors } from './colors';
import { IconDisc } from './icon-disc';

export const MATERIAL_ICONS: Record<MaterialCode, LucideIcon> = {
  plastic_pet: Milk,
  plastic_hdpe: SprayCan,
  paper: Newspaper,
  cardboard: Package,
  glass: BottleWine,
  metal_can: Cylinder,
  ewaste: Smartphone,
  battery: BatteryMedium,
  organic: Apple,
  textile: Shirt,
  general: Trash,
};

export function MaterialIcon({
  material,
  size,
}: {
  material: MaterialCode;
  size?: number;
}): ReactElement {
  return (
    <IconDisc
      icon={MATERIAL_ICONS[material]}
      color={materialColors[material]}
      size={size}
    />
  );
}
