import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import type { Stay } from '@bunkbell/core/arrivals/schemas';
import { Button, confirmAction } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';

export function CheckInAgainButton({ stay }: { stay: Stay }) {
  const t = useStrings('arrivals');
  const checkIn = useApiMutation(arrivalsRoutes.checkIn);
  const name = stay.child.firstName;

  async function confirmCheckIn(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'log-in',
      title: t('stay.checkInAgainTitle', { name }),
      text: t('stay.checkInAgainText'),
      confirmLabel: t('stay.checkIn', { name }),
    });
    if (isConfirmed) await checkIn({ id: stay.id });
  }

  return <Button grow variant="outline" label={t('stay.checkInAgain')} onPress={confirmCheckIn} />;
}
