import { childRoutes } from '@bunkbell/core/registration/child-routes';
import { getDeletionRefusal } from '@bunkbell/core/registration/deletion';
import type { Child } from '@bunkbell/core/registration/schemas';
import { Button, Column, confirmAction, showToast, Text } from '../../../components/common';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useApiMutation } from '../../../services/api-hooks';
import { getRegistrationDraftKey } from '../../../services/registration';
import { removeUserValue } from '../../../storage/user-storage';

/** Where the child can't be deleted, the button is disabled and says why. */
export function DeleteChildButton({ child }: { child: Child }) {
  const t = useStrings('registration');
  const deleteChild = useApiMutation(childRoutes.deleteChild);
  const name = child.firstName;
  const isFirstGuardian = useProfile().user.id === child.parentId;
  const refusal = isFirstGuardian ? getDeletionRefusal(name, child.registrations) : t('child.secondGuardian', { name });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('child.deleteTitle', { name }),
      text: t('child.deleteText'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteChild({ id: child.id });
    openScreen('Home');
    showToast(t('child.deleted', { name }));
    await removeUserValue(getRegistrationDraftKey(child.id));
  }

  return (
    <Column gap="sm">
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={t('child.delete', { name })}
        disabled={refusal !== null}
        onPress={confirmDeletion}
      />
      {refusal !== null && (
        <Text variant="small" color="softText" align="center">
          {refusal}
        </Text>
      )}
    </Column>
  );
}
