import { COUNTRY_CODES } from '@recycling/core/accounts/countries';
import { foldForSearch } from '@recycling/core/text/user-text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { countryFlag, countryName } from '@/lib/country-name';

import { colors } from './colors';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';
import { fieldBox, FieldNote, TextField } from './text-field';

type Choice = { value: string; onChange: (country: string) => void };

const OTHER_NAMES: Record<string, string> = {
  AE: 'uae',
  CZ: 'czech republic',
  GB: 'uk great britain england scotland wales northern ireland',
  NL: 'holland',
  TR: 'turkey',
  US: 'usa united states of america',
};

function findCountries(typed: string): string[] {
  const wanted = foldForSearch(typed);
  return COUNTRY_CODES.map((code) => ({
    code,
    name: foldForSearch(countryName(code)),
  }))
    .filter(({ code, name }) =>
      ` ${name} ${code.toLowerCase()} ${OTHER_NAMES[code] ?? ''}`.includes(
        ` ${wanted}`
      )
    )
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ code }) => code);
}

const Flag = ({ country }: { country: string }): ReactElement => (
  <Text aria-hidden className="text-[22px] leading-[28px]">
    {countryFlag(country)}
  </Text>
);

function CountryList({ value, onChange }: Choice): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <>
      <TextField
        label={t('country.search')}
        placeholder={t('country.search')}
        hideLabel
        icon={Search}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <FlatList
        data={findCountries(typed)}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={<Text tone="muted">{t('country.none')}</Text>}
        renderItem={({ item: code }) => (
          <ListRow
            title={countryName(code)}
            left={<Flag country={code} />}
            right={
              code === value && <Check size={20} color={colors.teal.light} />
            }
            onPress={() => onChange(code)}
          />
        )}
      />
    </>
  );
}

export function CountrySheet({
  open,
  onClose,
  value,
  onChange,
}: Choice & { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('country.choose')}
      scroll={false}
    >
      <CountryList
        value={value}
        onChange={(country) => {
          onChange(country);
          onClose();
        }}
      />
    </Sheet>
  );
}

export function CountryPicker({
  label,
  hint,
  ...choice
}: Choice & { label: string; hint?: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const name = countryName(choice.value);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${name}`}
        onPress={() => setOpen(true)}
        className={fieldBox({ className: 'active:opacity-75' })}
      >
        <Flag country={choice.value} />
        <Text className="flex-1 text-[17px]">{name}</Text>
        <ChevronDown size={20} color={colors.muted} />
      </Pressable>
      <FieldNote hint={hint} />
      <CountrySheet open={open} onClose={() => setOpen(false)} {...choice} />
    </View>
  );
}
