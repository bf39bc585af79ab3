import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import type { HeaderAction } from '../../components/common/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { downloadFile } from '../../services/files';

/** Saves one session's ledger as CSV, or the organisation's without `sessionId`. */
export function useLedgerExportAction(sessionId?: string): HeaderAction {
  const t = useStrings('billing');
  const fileName = t('money.fileName', { date: useFormatters().getToday() });
  return {
    icon: 'download-outline',
    label: t('money.export'),
    onPress: () => downloadFile(ledgerRoutes.exportLedger, { sessionId }, fileName),
  };
}
