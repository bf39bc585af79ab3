import { balanceRoutes } from '@bunkbell/core/billing/balance-routes';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { downloadFile } from '../../services/files';
import type { HeaderAction } from '../common/ScreenHeader';

/** Saves one registration's statement, or the whole family's without `registrationId`. */
export function useStatementAction(registrationId?: string): HeaderAction {
  const t = useStrings('billing');
  const fileName = t('statementFileName', { date: useFormatters().getToday() });
  return {
    icon: 'download-outline',
    label: t('statement'),
    onPress: () =>
      registrationId
        ? downloadFile(balanceRoutes.getStatement, { id: registrationId }, fileName)
        : downloadFile(balanceRoutes.getFamilyStatement, {}, fileName),
  };
}
