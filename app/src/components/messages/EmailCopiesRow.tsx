import { readingRoutes } from '@bunkbell/core/messages/reading-routes';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';
import { Checkbox, showErrorToast } from '../common';

/** A parent's setting, as a row for a `CardList`. */
export function EmailCopiesRow() {
  const t = useStrings('messages');
  const settings = useApiQuery(readingRoutes.getMessageSettings, {}).data;
  const saveSettings = useApiMutation(readingRoutes.setMessageSettings);
  return (
    <Checkbox
      label={t('emailCopies.label')}
      description={t('emailCopies.description')}
      value={settings?.receivesMessageMail ?? false}
      disabled={!settings}
      onChange={(receivesMessageMail) => void saveSettings({ receivesMessageMail }).catch(showErrorToast)}
    />
  );
}
