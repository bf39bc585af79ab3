import type { RegistrationDetail } from '@bunkbell/core/registration/office-schemas';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { isMoveAllowed } from '@bunkbell/core/registration/status';
import { useState } from 'react';
import { Button, showToast } from '../../../components/common';
import { CancelSheet } from '../../../components/registration/CancelSheet';
import { useStrings } from '../../../i18n/useStrings';
import { useApiMutation } from '../../../services/api-hooks';

export function DecisionButtons({ detail: { id, status, child, session } }: { detail: RegistrationDetail }) {
  const t = useStrings('registration');
  const [isCancelling, setIsCancelling] = useState(false);
  const acceptRegistration = useApiMutation(registrationRoutes.acceptRegistration);
  const cancelRegistration = useApiMutation(registrationRoutes.cancelRegistration);
  const canAccept = isMoveAllowed('accept', status) && session.status !== 'closed';

  async function submitAcceptance(): Promise<void> {
    await acceptRegistration({ id });
    showToast(t('office.accepted', { count: 1 }));
  }

  return (
    <>
      <Button grow variant="dangerOutline" label={t('detail.cancel')} onPress={() => setIsCancelling(true)} />
      {canAccept && <Button grow icon="checkmark" label={t('detail.accept')} onPress={submitAcceptance} />}
      {isCancelling && (
        <CancelSheet
          side="office"
          title={t('cancel.title', { name: child.firstName, session: session.name })}
          onConfirm={(reason) => cancelRegistration({ id, reason })}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
