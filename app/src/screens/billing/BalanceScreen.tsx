import type { BalanceSummary } from '@bunkbell/core/billing/balances';
import { isPayable } from '@bunkbell/core/registration/family-overview';
import { StyleSheet, View } from 'react-native';
import { BalanceHero } from '../../components/billing/BalanceHero';
import { BalancePill } from '../../components/billing/BalancePill';
import { BalanceRow } from '../../components/billing/BalanceRow';
import { useStatementAction } from '../../components/billing/useStatementAction';
import { Button, CardList, DetailRow, EmptyState, joinDetails, PendingScreen, Screen } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useFamilyBalance } from '../../services/billing';
import { SPACING } from '../../theme/tokens';
import { ItemisedBalance } from './ItemisedBalance';

function RegistrationCard({ balance }: { balance: BalanceSummary }) {
  const t = useStrings('billing');
  const { formatMoney, formatDate } = useFormatters();
  const canPayOnline = useProfile().capabilities.payments;
  const { registrationId, child, status, chargedMinor, paidMinor, dueDate } = balance;
  return (
    <CardList>
      <BalanceRow
        balance={balance}
        subtitle={joinDetails(balance.sessionName, status === 'cancelled' && t('common:registrationStatus.cancelled'))}
        onPress={() => openScreen('RegistrationBalance', { registrationId })}
      >
        <BalancePill balance={balance} />
      </BalanceRow>
      {chargedMinor > 0 && <DetailRow label={t('lines.charges')} value={formatMoney(chargedMinor)} />}
      {paidMinor > 0 && <DetailRow label={t('lines.payments')} value={formatMoney(-paidMinor)} />}
      {dueDate !== null && (
        <DetailRow
          label={t(balance.overdueMinor > 0 ? 'wasDue' : 'dueBy', { date: formatDate(dueDate, 'dayMonth') })}
          value={formatMoney(balance.overdueMinor || balance.balanceMinor)}
        />
      )}
      {canPayOnline && isPayable(balance) && (
        <View style={styles.payRow}>
          <Button
            icon="lock-closed"
            label={t('pay.title', { name: child?.firstName ?? balance.sessionName })}
            onPress={() => openScreen('RegistrationBalance', { registrationId, sheet: 'pay' })}
          />
        </View>
      )}
    </CardList>
  );
}

export default function BalanceScreen() {
  const t = useStrings('billing');
  const query = useFamilyBalance();
  const statementAction = useStatementAction();
  if (!query.data) return <PendingScreen title={t('title')} query={query} />;

  const { items, owedMinor, overdueMinor, dueDate } = query.data;
  const [firstItem] = items;
  if (!firstItem) {
    const action = { label: t('family.empty.action'), onPress: () => openScreen('RegisterChild') };
    return (
      <Screen title={t('title')}>
        <EmptyState icon="wallet" title={t('family.empty.title')} text={t('family.empty.text')} action={action} />
      </Screen>
    );
  }
  if (items.length === 1) return <ItemisedBalance registrationId={firstItem.registrationId} />;

  const chargedMinor = items.reduce((sum, item) => sum + item.chargedMinor, 0);
  const totals = { balanceMinor: owedMinor, chargedMinor, paidMinor: chargedMinor - owedMinor, overdueMinor, dueDate };
  return (
    <Screen
      title={t('title')}
      subtitle={t('family.subtitle')}
      actions={[statementAction]}
      hero={<BalanceHero totals={totals} isWaitlisted={items.every((item) => item.status === 'waitlisted')} />}
    >
      {items.map((item) => (
        <RegistrationCard key={item.registrationId} balance={item} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ payRow: { paddingVertical: SPACING.md } });
