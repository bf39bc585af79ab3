import { hasPendingConsents, isCurrentRegistration } from '@bunkbell/core/registration/family-overview';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import type { Child, FamilyRegistration } from '@bunkbell/core/registration/schemas';
import { isMoveAllowed } from '@bunkbell/core/registration/status';
import { useState } from 'react';
import { Button, Card, Column, Divider, IconTile, Notice, Row, Text } from '../../../components/common';
import { CancelSheet } from '../../../components/registration/CancelSheet';
import { StaySummary } from '../../../components/registration/StaySummary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useApiMutation } from '../../../services/api-hooks';

export function RegistrationCard({ child, registration }: { child: Child; registration: FamilyRegistration }) {
  const t = useStrings('registration');
  const { formatDateRange } = useFormatters();
  const [isCancelling, setIsCancelling] = useState(false);
  const cancelRegistration = useApiMutation(registrationRoutes.cancelRegistration);
  const { id: registrationId, session, status } = registration;
  const isCurrent = isCurrentRegistration(registration);
  const canCancel = useProfile().user.id === child.parentId && isCurrent && isMoveAllowed('cancel', status);
  const openConsents = () => openScreen('ChildConsents', { childId: child.id, registrationId });

  return (
    <Card role="group" aria-label={session.name}>
      <Row>
        <IconTile name="bonfire" tone={isCurrent ? 'warning' : 'brand'} />
        <Column grow gap="none">
          <Text variant="strong">{session.name}</Text>
          <Text variant="small" color="softText">
            {formatDateRange(session.startDate, session.endDate)} {session.endDate.slice(0, 4)}
          </Text>
        </Column>
      </Row>
      <StaySummary registration={registration} />
      {hasPendingConsents(registration) && (
        <Notice tone="warning" icon="document-text" text={t('tasks.consents')} onPress={openConsents} />
      )}
      <Divider />
      <Row wrap gap="sm">
        <Button
          compact
          grow
          variant="secondary"
          label={t('child.balance')}
          onPress={() => openScreen('RegistrationBalance', { registrationId })}
        />
        {isCurrent && <Button compact grow variant="secondary" label={t('consents.title')} onPress={openConsents} />}
        {canCancel && (
          <Button
            compact
            grow
            variant="dangerOutline"
            label={t('common:cancel')}
            accessibilityLabel={t('cancel.sessionLabel', { session: session.name })}
            onPress={() => setIsCancelling(true)}
          />
        )}
      </Row>
      {isCancelling && (
        <CancelSheet
          side="family"
          title={t('cancel.title', { name: child.firstName, session: session.name })}
          onConfirm={(reason) => cancelRegistration({ id: registrationId, reason })}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Card>
  );
}
