import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';
import { usePalette } from '@/lib/theme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subline?: string;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...row }: Props) {
  const palette = usePalette();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={palette.onFill}
          trackColor={{ false: palette.faint, true: palette.fill }}
          {...Platform.select({ web: { activeThumbColor: palette.onFill, style: { height: 26 } } })}
        />
      }
    />
  );
}
