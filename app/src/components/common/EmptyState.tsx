import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SIZES, SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  text: string;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, tone, title, text, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconTile name={icon} tone={tone} size={72} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="softText" align="center">
          {text}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.dialog,
    paddingVertical: SPACING.xxxl,
    paddingHorizontal: SPACING.lg,
  },
});
