import type { MoneyOverview } from '@bunkbell/core/billing/balances';
import { Button, Card, Column, Pill, ProgressBar, Row, Text, TileGrid } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';

const FIGURE_NAMES = ['charged', 'collected', 'owed', 'overdue'] as const;
const LINKS = [
  { screenName: 'Balances', labelKey: 'balances.title', icon: 'people-outline' },
  { screenName: 'SessionFees', labelKey: 'fees.title', icon: 'pricetags-outline' },
] as const;

export function SessionMoneyCard({ session }: { session: MoneyOverview['sessions'][number] }) {
  const t = useStrings('billing');
  const { formatMoney } = useFormatters();
  const { sessionId, sessionName, feeMinor } = session;
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="heading">{sessionName}</Text>
        {feeMinor > 0 ? (
          <Pill label={t('money.fee', { amount: formatMoney(feeMinor) })} />
        ) : (
          <Pill tone="warning" label={t('money.noFee')} />
        )}
      </Row>
      <ProgressBar value={session.collectedMinor} total={session.chargedMinor} label={t('money.collected')} />
      <TileGrid minTileWidth={105}>
        {FIGURE_NAMES.map((name) => (
          <Column key={name} gap="none">
            <Text variant="caption" color="softText">
              {t(`money.${name}`)}
            </Text>
            <Text tabular variant="strong" color={name === 'overdue' && session.overdueMinor > 0 ? 'danger' : 'text'}>
              {formatMoney(session[`${name}Minor`])}
            </Text>
          </Column>
        ))}
      </TileGrid>
      <TileGrid>
        {LINKS.map(({ screenName, labelKey, icon }) => (
          <Button
            key={screenName}
            compact
            variant="secondary"
            icon={icon}
            label={t(labelKey)}
            accessibilityLabel={t('money.sessionAction', { action: t(labelKey), name: sessionName })}
            onPress={() => openScreen(screenName, { sessionId })}
          />
        ))}
      </TileGrid>
    </Card>
  );
}
