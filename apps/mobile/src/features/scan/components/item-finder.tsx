import { searchItems } from '@recycling/core/catalogue/search';
import { SURE_CONFIDENCE } from '@recycling/core/scans/schemas';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemPicture } from '@/components/ui/item-picture';
import { ListRow } from '@/components/ui/list-row';
import { MaterialPicker } from '@/components/ui/material-picker';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { ItemChoice } from '@/store/current-item';

type Chooser = { onChoose: (choice: ItemChoice) => void };

function ItemRows({
  items,
  onChoose,
}: Chooser & { items: ItemChoice[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {items.map(({ itemId, itemName, material }) => (
        <ListRow
          key={itemId ?? material}
          title={itemName}
          subtitle={t(`materials.${material}`)}
          left={<ItemPicture itemId={itemId} material={material} size={40} />}
          onPress={() => onChoose({ itemId, itemName, material })}
        />
      ))}
    </RowGroup>
  );
}

type Props = Chooser & { likeliest?: ItemChoice[]; autoFocus?: boolean };

/** Every way to name an item without a photo. All of it works offline. */
export function ItemFinder({
  likeliest = [],
  autoFocus,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const [typed, setTyped] = useState('');
  const matches = useMemo(
    () =>
      searchItems(typed).map(({ item, confidence }) => ({
        itemId: item.id,
        itemName: item.name,
        material: item.material,
        confidence,
      })),
    [typed]
  );
  const chooseIfSure = (): void => {
    if (!matches[0]) return;
    const { confidence, ...choice } = matches[0];
    if (confidence >= SURE_CONFIDENCE) onChoose(choice);
  };

  return (
    <>
      {likeliest.length > 0 && (
        <View className="gap-2">
          <Text variant="label">{t('finder.likeliest')}</Text>
          <ItemRows items={likeliest} onChoose={onChoose} />
        </View>
      )}
      <TextField
        label={t('finder.label')}
        placeholder={t('finder.example')}
        hint={
          typed.trim().length > 2 && matches.length === 0
            ? t('finder.noMatch')
            : undefined
        }
        icon={Search}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={chooseIfSure}
      />
      {matches.length > 0 && <ItemRows items={matches} onChoose={onChoose} />}
      <View className="gap-2">
        <Text variant="label">{t('finder.materials')}</Text>
        <MaterialPicker
          onPress={(material) =>
            onChoose({
              material,
              itemId: null,
              itemName: t(`common:materials.${material}`),
            })
          }
        />
      </View>
    </>
  );
}
