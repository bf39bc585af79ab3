import type { EmergencyForm } from '@bunkbell/core/emergency/emergency';
import { t } from 'i18next';
import { confirmAction } from '../../components/common';
import { getEmergencyName, TYPE_STYLES } from '../../components/emergency/describe-emergency';

/** Asks twice. `details` is the first dialog's text. */
export async function confirmStart(mode: 'start' | 'alarm', form: EmergencyForm, details: string): Promise<boolean> {
  const isFirstConfirmed = await confirmAction({
    icon: TYPE_STYLES[form.type].icon,
    title: t(`emergency:${mode}.firstTitle`, { name: getEmergencyName(form) }),
    text: details,
    confirmLabel: t('continue'),
  });
  if (!isFirstConfirmed) return false;
  return confirmAction({
    icon: 'megaphone',
    title: t(`emergency:${mode}.secondTitle`),
    text: mode === 'start' ? t(`emergency:start.secondText.${form.type}`) : t('emergency:alarm.secondText'),
    confirmLabel: t(`emergency:${mode}.secondConfirm`),
    destructive: true,
  });
}
