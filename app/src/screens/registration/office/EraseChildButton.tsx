import { getFullName } from '@bunkbell/core/registration/child';
import { childRoutes } from '@bunkbell/core/registration/child-routes';
import type { RegistrationDetail } from '@bunkbell/core/registration/office-schemas';
import { Button, confirmAction, showToast } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';
import { goBack } from '../../../navigation/navigate';
import { useApiMutation } from '../../../services/api-hooks';

export function EraseChildButton({ child }: Pick<RegistrationDetail, 'child'>) {
  const t = useStrings('registration');
  const eraseChild = useApiMutation(childRoutes.eraseChild);

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('detail.eraseTitle', { name: getFullName(child) }),
      text: t('detail.eraseText'),
      confirmLabel: t('detail.eraseConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await eraseChild({ id: child.id });
    goBack();
    showToast(t('detail.erased', { name: child.firstName }));
  }

  return <Button variant="dangerOutline" icon="trash-outline" label={t('detail.erase')} onPress={confirmErasure} />;
}
