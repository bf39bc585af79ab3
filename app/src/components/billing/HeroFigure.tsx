import { Column, Text } from '../common';

/** The longest value that fits a 320-point screen in the display size. */
const MAX_DISPLAY_LENGTH = 10;

export function HeroFigure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="xs">
      <Text variant="overline" color="softWhite">
        {label}
      </Text>
      <Text variant={value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'} color="white">
        {value}
      </Text>
    </Column>
  );
}
