import type { Quantity } from '@ride/core/formatting/Formatter';
import { Text } from '../../../ui/Text';

/** A table cell: a number with a smaller unit, or a dash for null. */
export function QuantityText({ quantity }: { quantity: Quantity | null }) {
  return (
    <Text variant="label" align="right" isTabular>
      {quantity?.value ?? '–'}
      {quantity && <Text variant="caption" color="textSecondary">{` ${quantity.unit}`}</Text>}
    </Text>
  );
}
