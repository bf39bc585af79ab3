import { t } from 'i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { ModalSurface } from './ModalSurface';
import { Text } from './Text';

interface Confirmation {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  destructive?: boolean;
}

interface ConfirmState {
  /** Outlives `resolve`, so that the dialog keeps its text while it fades out. */
  confirmation?: Confirmation;
  resolve?: (isConfirmed: boolean) => void;
}

const useConfirmStore = create<ConfirmState>(() => ({}));

function answerConfirmation(isConfirmed: boolean): void {
  const { resolve } = useConfirmStore.getState();
  useConfirmStore.setState({ resolve: undefined });
  resolve?.(isConfirmed);
}

/** Asks in the app's own dialog, and resolves to whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmStore.setState({ confirmation, resolve }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('unsaved.title'),
    text: t('unsaved.text'),
    confirmLabel: t('unsaved.discard'),
    cancelLabel: t('unsaved.keep'),
    destructive: true,
  });
}

export function ConfirmDialogHost() {
  const { confirmation, resolve } = useConfirmStore();
  if (!confirmation) return null;
  const {
    title,
    text,
    confirmLabel,
    cancelLabel = t('cancel'),
    destructive,
    icon = destructive ? 'warning' : 'help-circle',
  } = confirmation;
  return (
    <ModalSurface centred label={title} isOpen={resolve !== undefined} onDismiss={() => answerConfirmation(false)}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column align="center">
          <IconTile name={icon} tone={destructive ? 'danger' : 'brand'} size={56} />
          <Text variant="figure" align="center" role="heading" aria-level={2}>
            {title}
          </Text>
          {text ? (
            <Text color="softText" align="center">
              {text}
            </Text>
          ) : null}
        </Column>
        <Column gap="sm">
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
          <Button variant="outline" label={cancelLabel} onPress={() => answerConfirmation(false)} />
        </Column>
      </ScrollView>
    </ModalSurface>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.xxl, gap: SPACING.xl } });
