import type { Invitee } from '@bunkbell/core/accounts/inputs';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';
import { Checkbox, showToast } from '../common';
import { InviteeSheet } from './InviteeSheet';

interface LinkGuardianSheetProps {
  childId: string;
  /** This user's other children are offered too, unticked, because siblings may have different guardians. */
  firstGuardianId: string | undefined;
  onClose: () => void;
}

export function LinkGuardianSheet({ childId, firstGuardianId, onClose }: LinkGuardianSheetProps) {
  const t = useStrings('accounts');
  const linkGuardian = useApiMutation(accountsRoutes.linkGuardian);
  const firstGuardian = useApiQuery(accountsRoutes.getUser, firstGuardianId ? { id: firstGuardianId } : null).data;
  const siblings = firstGuardian?.children.filter(({ id }) => id !== childId) ?? [];
  const [selectedSiblingIds, setSelectedSiblingIds] = useState<string[]>([]);

  async function linkToChildren(invitee: Invitee): Promise<void> {
    // In sequence, because the first call may create the account that the others link.
    for (const id of [childId, ...selectedSiblingIds]) await linkGuardian({ ...invitee, childId: id });
    showToast(t('guardians.linked'));
  }

  return (
    <InviteeSheet
      title={t('guardians.link')}
      text={t('guardians.linkText')}
      submitLabel={t('guardians.submit')}
      onSubmit={linkToChildren}
      onClose={onClose}
    >
      {siblings.map(({ id, name }) => (
        <Checkbox
          key={id}
          label={t('guardians.linkSibling', { name })}
          value={selectedSiblingIds.includes(id)}
          onChange={() => setSelectedSiblingIds(xor(selectedSiblingIds, [id]))}
        />
      ))}
    </InviteeSheet>
  );
}
