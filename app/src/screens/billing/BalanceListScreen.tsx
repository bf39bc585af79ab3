import { BALANCE_FILTERS, type BalanceSummary } from '@bunkbell/core/billing/balances';
import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { BalancePill } from '../../components/billing/BalancePill';
import { BalanceRow, getChildLabel } from '../../components/billing/BalanceRow';
import { useSendReminders } from '../../components/billing/useSendReminders';
import {
  Button,
  joinDetails,
  ListScreen,
  SearchField,
  Segmented,
  SelectField,
  TileGrid,
  type TableColumn,
} from '../../components/common';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import type { BillingParamList } from '../../navigation/areas/billing';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { useApiList } from '../../services/api-hooks';
import { useSessions } from '../../services/sessions';
import { useLedgerExportAction } from './useLedgerExportAction';

function openLedger({ registrationId }: BalanceSummary): void {
  openScreen('RegistrationLedger', { registrationId });
}

function useBalanceColumns(): TableColumn<BalanceSummary>[] {
  const t = useStrings('billing');
  const { formatMoney, formatDate } = useFormatters();
  return [
    {
      title: t('balances.columns.child'),
      flex: 2.6,
      renderCell: (item) => <BalanceRow balance={item} subtitle={item.parentName} />,
    },
    { title: t('common:session'), flex: 1.5, renderCell: (item) => item.sessionName },
    { title: t('balances.columns.due'), renderCell: ({ dueDate }) => dueDate && formatDate(dueDate, 'short') },
    {
      title: t('balances.columns.reminded'),
      renderCell: ({ remindedOn }) => (remindedOn ? formatDate(remindedOn, 'short') : t('reminders.never')),
    },
    { title: t('balances.columns.paid'), alignsRight: true, renderCell: (item) => formatMoney(item.paidMinor) },
    { title: t('title'), flex: 2, alignsRight: true, renderCell: (item) => <BalancePill balance={item} /> },
  ];
}

export default function BalanceListScreen() {
  const t = useStrings('billing');
  const navigation = useNavigation<NavigationProp<BillingParamList, 'Balances'>>();
  const { filter = 'owing', sessionId } = useScreenParams<'Balances'>();
  const [searchText, setSearchText] = useState('');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const search = useDebouncedValue(searchText);
  const query = useApiList(ledgerRoutes.listBalances, { filter, sessionId, search });
  const sessions = useSessions().data ?? [];
  const columns = useBalanceColumns();
  const exportAction = useLedgerExportAction(sessionId);
  const sendReminders = useSendReminders();

  const canRemind = filter === 'owing' || filter === 'overdue';
  const listedIds = query.data?.map((item) => item.registrationId) ?? [];
  const selectedIds = listedIds.filter((id) => tickedIds.includes(id));
  const areAllSelected = selectedIds.length === listedIds.length;
  const selection = {
    isSelected: (item: BalanceSummary) => tickedIds.includes(item.registrationId),
    onToggle: (item: BalanceSummary) => setTickedIds(xor(tickedIds, [item.registrationId])),
    getName: getChildLabel,
  };
  const footer = (
    <>
      <Button
        variant="outline"
        label={t(areAllSelected ? 'common:clear' : 'reminders.selectAll')}
        onPress={() => setTickedIds(areAllSelected ? [] : listedIds)}
      />
      <Button
        grow
        disabled={selectedIds.length === 0}
        label={t('reminders.action', { count: selectedIds.length })}
        onPress={() => sendReminders(selectedIds).then(() => setTickedIds([]))}
      />
    </>
  );

  return (
    <ListScreen
      title={t('balances.title')}
      actions={[exportAction]}
      query={query}
      getKey={(item) => item.registrationId}
      table={{ columns, onPressRow: openLedger }}
      selection={canRemind ? selection : undefined}
      footer={canRemind && listedIds.length > 0 && footer}
      empty={
        search
          ? { icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') }
          : {
              icon: 'checkmark-done',
              tone: 'good',
              title: t(`balances.empty.${filter}`),
              text: t('balances.empty.text'),
            }
      }
      renderItem={(item) => (
        <BalanceRow
          balance={item}
          subtitle={joinDetails(item.parentName, !sessionId && item.sessionName)}
          onPress={() => openLedger(item)}
        >
          <BalancePill balance={item} />
        </BalanceRow>
      )}
    >
      <Segmented
        options={BALANCE_FILTERS.map((value) => ({ value, label: t(`balances.filter.${value}`) }))}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
      <TileGrid minTileWidth={260}>
        <SearchField label={t('balances.search')} maxLength={100} value={searchText} onChange={setSearchText} />
        <SelectField
          hidesLabel
          icon="calendar-outline"
          label={t('common:session')}
          options={[
            { value: '', label: t('money.allSessions') },
            ...sessions.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={sessionId ?? ''}
          onChange={(value) => navigation.setParams({ sessionId: value || undefined })}
        />
      </TileGrid>
    </ListScreen>
  );
}
