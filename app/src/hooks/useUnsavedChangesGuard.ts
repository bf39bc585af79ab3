import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../components/common/ConfirmDialog';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before the user leaves a screen whose form holds unsaved changes. Leaving from `onSubmit` is not interrupted. */
export function useUnsavedChangesGuard(form: { isDirty: boolean; isSubmitting: boolean }): void {
  const navigation = useNavigation();
  useUnloadWarning(form.isDirty);
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
