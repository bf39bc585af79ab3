import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { useStrings } from '../../i18n/useStrings';
import { SPACING } from '../../theme/tokens';
import { IconButton } from './Button';
import { confirmDiscard } from './ConfirmDialog';
import { Row } from './Layout';
import { ModalSurface } from './ModalSurface';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Leave it out for a sheet that is mounted only while it is open, which resets its form each time. */
  isOpen?: boolean;
  onClose: () => void;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  /** A row of buttons that stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const BROWSER_BACK_ACTION_TYPES = ['GO_BACK', 'RESET'];

/** Asks before the browser's Back or reload removes the screen. A sheet may still replace its screen on submit. */
function BrowserNavigationGuard() {
  const navigation = useNavigation();
  useUnloadWarning(true);
  usePreventRemove(true, ({ data: { action } }) => {
    if (!BROWSER_BACK_ACTION_TYPES.includes(action.type)) return navigation.dispatch(action);
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });
  return null;
}

/** A bottom sheet on a phone, and a centred dialog on a wide screen. */
export function Sheet({ title, isOpen = true, onClose, hasUnsavedChanges, footer, children }: SheetProps) {
  const t = useStrings('common');

  async function dismissSheet(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <>
      {Platform.OS === 'web' && isOpen && hasUnsavedChanges && <BrowserNavigationGuard />}
      <ModalSurface label={title} isOpen={isOpen} onDismiss={() => void dismissSheet()}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="figure" role="heading" aria-level={2}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={() => void dismissSheet()} />
        </Row>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <Row style={styles.footer}>{footer}</Row> : null}
      </ModalSurface>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  content: { padding: SPACING.xl, paddingTop: SPACING.sm, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
});
