import { getFullName } from '@bunkbell/core/registration/child';
import { officeRoutes } from '@bunkbell/core/registration/office-routes';
import type { RegistrationSummary } from '@bunkbell/core/registration/office-schemas';
import {
  Button,
  Card,
  Column,
  confirmAction,
  IconTile,
  Row,
  showToast,
  Text,
  TileGrid,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { useApiMutation } from '../../../services/api-hooks';

type Offers = RegistrationSummary['waitlistOffers'];

/** Offers each free place to the child who has waited longest, for a coordinator to confirm. */
export function WaitlistOffer({ offers }: { offers: Offers }) {
  const t = useStrings('registration');
  const { formatInstantDate } = useFormatters();
  const isCoordinator = useHasRole('coordinator');
  const acceptRegistrations = useApiMutation(officeRoutes.acceptRegistrations);
  const [firstOffer] = offers;
  if (!firstOffer) return null;
  const name = getFullName(firstOffer);

  async function confirmOffers(confirmedOffers: Offers): Promise<void> {
    const count = confirmedOffers.length;
    const isConfirmed = await confirmAction({
      icon: 'ticket',
      title: t('offer.confirmTitle', { count, name }),
      text: t('offer.confirmText', { count }),
      confirmLabel: t('offer.confirm', { count }),
    });
    if (!isConfirmed) return;
    await acceptRegistrations({ ids: confirmedOffers.map((offer) => offer.id) });
    showToast(t('office.accepted', { count }));
  }

  return (
    <Card>
      <TileGrid minTileWidth={300}>
        <Row>
          <IconTile name="ticket" tone="good" />
          <Column grow gap="none">
            <Text variant="strong">{t('offer.title', { count: offers.length })}</Text>
            <Text variant="small" color="softText">
              {t('offer.text', { name, date: formatInstantDate(firstOffer.createdAt, 'dayMonth') })}
            </Text>
          </Column>
        </Row>
        {isCoordinator && (
          <Row wrap gap="sm" justify="flex-end">
            {offers.length > 1 && (
              <Button
                compact
                variant="secondary"
                label={t('offer.acceptAll', { count: offers.length })}
                onPress={() => confirmOffers(offers)}
              />
            )}
            <Button
              compact
              variant="good"
              label={t('offer.acceptFirst', { name: firstOffer.firstName })}
              onPress={() => confirmOffers([firstOffer])}
            />
          </Row>
        )}
      </TileGrid>
    </Card>
  );
}
