import { useQuery } from '@tanstack/react-query';
import { CardList, confirmAction, IconButton, ListRow } from '../../../components/common';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { getRegistrationDraftKey, isDraftSubmitted, useChildren } from '../../../services/registration';
import { readUserValue, removeUserValue } from '../../../storage/user-storage';
import type { RegistrationValues } from '../register/registration-values';

/** Leads back to the unfinished registration of a new child. */
export function DraftCard() {
  const t = useStrings('registration');
  const draftKey = getRegistrationDraftKey();
  // Home stays mounted below the form, so it reads the draft again each time that it regains the focus.
  const { data: draft, refetch } = useQuery({
    queryKey: ['draftPreview', draftKey],
    queryFn: () => readUserValue<RegistrationValues>(draftKey),
    subscribed: useIsScreenFocused(),
    staleTime: 0,
    gcTime: 0,
  });
  const children = useChildren().data ?? [];
  if (!draft || isDraftSubmitted(draft, children)) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('draft.discardTitle'),
      text: t('draft.discardText'),
      confirmLabel: t('common:unsaved.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await removeUserValue(draftKey);
    await refetch();
  }

  const name = draft.child.firstName.trim();
  return (
    <CardList>
      <ListRow
        icon="create"
        tone="warning"
        title={name ? t('draft.continueNamed', { name }) : t('draft.continue')}
        subtitle={t('draft.notSent')}
        onPress={() => openScreen('RegisterChild')}
        controls={<IconButton icon="trash-outline" label={t('draft.discard')} onPress={confirmDiscard} />}
      />
    </CardList>
  );
}
