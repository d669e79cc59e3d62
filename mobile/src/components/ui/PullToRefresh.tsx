import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/lib/theme';

type Props = Omit<RefreshControlProps, 'refreshing'> & { refresh: () => Promise<unknown> };

/** Spins for a pull only, not for the refreshes that the app makes by itself. */
export function PullToRefresh({ refresh, ...rest }: Props) {
  const [isPulled, setPulled] = useState(false);
  const { accent, fill } = usePalette();
  return (
    <RefreshControl
      {...rest}
      refreshing={isPulled}
      tintColor={accent}
      colors={[fill]}
      onRefresh={() => {
        setPulled(true);
        void refresh().finally(() => setPulled(false));
      }}
    />
  );
}
