import { operationsRoutes } from '@bunkbell/core/operations/routes';
import type { GatewayStatus, ServiceStatus } from '@bunkbell/core/operations/schemas';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  CardList,
  Column,
  IconTile,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  Section,
  showToast,
  Text,
} from '../../components/common';
import { DataExportRow } from '../../components/operations/DataExportRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';
import type { Tone } from '../../theme/colors';

const SERVICE_ICONS = { mail: 'mail', payments: 'card', push: 'notifications' } as const;
const STATE_TONES: Record<GatewayStatus['state'], Tone> = {
  notConfigured: 'warning',
  untried: 'info',
  working: 'good',
  failing: 'danger',
};

function ServiceCard({
  service,
  status,
  children,
}: {
  service: keyof ServiceStatus;
  status: GatewayStatus;
  children: ReactNode;
}) {
  const t = useStrings('operations');
  const { formatInstant } = useFormatters();
  return (
    <Card>
      <Row>
        <IconTile name={SERVICE_ICONS[service]} tone={STATE_TONES[status.state]} />
        <Column grow gap="none">
          <Text variant="strong">{t(`status.${service}.title`)}</Text>
          {status.lastCalledAt !== null && (
            <Text variant="small" color="softText">
              {t('status.lastUsed', { time: formatInstant(status.lastCalledAt) })}
            </Text>
          )}
        </Column>
        <Pill label={t(`status.state.${status.state}`)} tone={STATE_TONES[status.state]} />
      </Row>
      <Text color="softText">{t(`status.${service}.text`)}</Text>
      {children}
    </Card>
  );
}

function MailCard({ status }: { status: ServiceStatus['mail'] }) {
  const t = useStrings('operations');
  const { email } = useProfile().user;
  const sendTestMail = useApiMutation(operationsRoutes.sendTestMail);

  async function sendTest(): Promise<void> {
    await sendTestMail({});
    showToast(t('status.testSent', { email }));
  }

  return (
    <ServiceCard service="mail" status={status}>
      {status.lastError !== null && <Notice tone="danger" text={status.lastError} />}
      {status.queuedCount > 0 && <Notice text={t('status.queued', { count: status.queuedCount })} />}
      <Button compact variant="secondary" icon="paper-plane-outline" label={t('status.sendTest')} onPress={sendTest} />
    </ServiceCard>
  );
}

export default function ServiceStatusScreen() {
  const t = useStrings('operations');
  const statusQuery = useApiQuery(operationsRoutes.getServiceStatus, {});
  return (
    <Screen title={t('status.title')} subtitle={t('status.description')}>
      <QueryView query={statusQuery}>
        {(status) => (
          <Section title={t('status.services')}>
            <MailCard status={status.mail} />
            {(['payments', 'push'] as const).map((service) => (
              <ServiceCard key={service} service={service} status={status[service]}>
                {status[service].state === 'notConfigured' && (
                  <Notice tone="warning" text={t(`status.${service}.missing`)} />
                )}
                {status[service].state === 'failing' && <Notice tone="danger" text={t('status.failing')} />}
              </ServiceCard>
            ))}
          </Section>
        )}
      </QueryView>
      <Section title={t('status.data')}>
        <CardList>
          <DataExportRow
            route={operationsRoutes.exportOrganisation}
            title={t('status.export')}
            hint={t('status.exportHint')}
          />
        </CardList>
      </Section>
    </Screen>
  );
}
