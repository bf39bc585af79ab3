import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { ListRow } from '../common';
import { Amount } from './Amount';

/** Below this window width, in points of unscaled text, an icon, a title and an amount do not fit side by side. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

export function AmountRow({ amountMinor, ...rowProps }: { amountMinor: number } & ComponentProps<typeof ListRow>) {
  const { width, fontScale } = useWindowDimensions();
  const amount = <Amount amountMinor={amountMinor} />;
  const stacksAmount = rowProps.icon !== undefined && width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  return stacksAmount ? <ListRow {...rowProps}>{amount}</ListRow> : <ListRow {...rowProps} trailing={amount} />;
}
