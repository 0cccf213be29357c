import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { colors } from './colors';
import { ListRow } from './list-row';

type Props = {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

// react-native-web colours the thumb of a switch that is on through a prop of its own.
const THUMB = { thumbColor: colors.cream, activeThumbColor: colors.cream };

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: Props): ReactElement {
  return (
    <ListRow
      {...row}
      right={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.line, true: colors.teal.DEFAULT }}
          {...THUMB}
        />
      }
    />
  );
}
