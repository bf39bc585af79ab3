import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { AmountRow } from '../../components/billing/AmountRow';
import { HeroFigure } from '../../components/billing/HeroFigure';
import {
  Card,
  CardList,
  EmptyState,
  GlassCard,
  joinDetails,
  Notice,
  PendingScreen,
  ProgressBar,
  Screen,
  Section,
  StatTile,
  Text,
  TileGrid,
} from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useApiList, useApiQuery } from '../../services/api-hooks';
import { CollectionsChart } from './CollectionsChart';
import { PaymentInstructionsRow } from './PaymentInstructionsRow';
import { SessionMoneyCard } from './SessionMoneyCard';
import { useLedgerExportAction } from './useLedgerExportAction';

const TILES = [
  { name: 'owed', filter: 'owing', icon: 'hourglass', tone: 'warning' },
  { name: 'overdue', filter: 'overdue', icon: 'alert-circle', tone: 'danger' },
  { name: 'credit', filter: 'credit', icon: 'arrow-undo', tone: 'good' },
  { name: 'charged', filter: 'all', icon: 'receipt', tone: 'info' },
] as const;

function PendingPayments() {
  const t = useStrings('billing');
  const { formatInstant } = useFormatters();
  const payments = useApiList(ledgerRoutes.listPendingPayments, {}).data ?? [];
  if (payments.length === 0) return null;
  return (
    <Section title={t('state.processing')}>
      <CardList>
        {payments.map((payment) => (
          <AmountRow
            key={payment.id}
            icon="time"
            tone="info"
            title={payment.childName ?? t('deletedChild')}
            subtitle={joinDetails(
              payment.kind === 'refund' && t('kind.refund'),
              t('money.since', { time: formatInstant(payment.createdAt) }),
            )}
            amountMinor={payment.amountMinor}
            onPress={() => openScreen('Payment', { paymentId: payment.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}

export default function MoneyScreen() {
  const t = useStrings('billing');
  const { formatMoney } = useFormatters();
  const { capabilities } = useProfile();
  const exportAction = useLedgerExportAction();
  const query = useApiQuery(ledgerRoutes.getMoneyOverview, {});
  if (!query.data) return <PendingScreen fullWidth title={t('money.title')} query={query} />;

  const { totals, sessions, weeks } = query.data;
  const hero = (
    <GlassCard>
      <HeroFigure label={t('money.collected')} value={formatMoney(totals.collectedMinor)} />
      <ProgressBar onGradient value={totals.collectedMinor} total={totals.chargedMinor} label={t('money.collected')} />
      <Text variant="small" color="softWhite">
        {t('money.ofCharged', { amount: formatMoney(totals.chargedMinor) })}
      </Text>
    </GlassCard>
  );
  return (
    <Screen fullWidth title={t('money.title')} subtitle={t('money.allSessions')} actions={[exportAction]} hero={hero}>
      {!capabilities.payments && <Notice text={t('instructions.noProvider')} />}
      <TileGrid minTileWidth={140}>
        {TILES.map(({ name, filter, ...appearance }) => (
          <StatTile
            key={name}
            {...appearance}
            label={t(`money.${name}`)}
            value={formatMoney(totals[`${name}Minor`])}
            onPress={() => openScreen('Balances', { filter })}
          />
        ))}
      </TileGrid>
      <PendingPayments />
      {weeks.some((week) => week.collectedMinor !== 0) && (
        <Section title={t('money.chart')}>
          <Card>
            <CollectionsChart weeks={weeks} />
          </Card>
        </Section>
      )}
      <Section title={t('money.sessions')}>
        {sessions.length === 0 && (
          <EmptyState icon="calendar" title={t('money.empty.title')} text={t('money.empty.text')} />
        )}
        <TileGrid minTileWidth={480}>
          {sessions.map((session) => (
            <SessionMoneyCard key={session.sessionId} session={session} />
          ))}
        </TileGrid>
      </Section>
      <PaymentInstructionsRow />
    </Screen>
  );
}
