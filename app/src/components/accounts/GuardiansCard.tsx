import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { hasKnownName, type Guardian } from '@bunkbell/core/accounts/schemas';
import { useState } from 'react';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';
import { Avatar, CardList, confirmAction, IconButton, ListRow, Pill, QueryView, Row, Section } from '../common';
import { AccountStatusPill } from './AccountStatusPill';
import { LinkGuardianSheet } from './LinkGuardianSheet';

/** A child's guardians, for the office. An admin can link and unlink them. */
export function GuardiansCard({ childId, title }: { childId: string; title?: string }) {
  const t = useStrings('accounts');
  const isAdmin = useHasRole('admin');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const guardians = useApiQuery(accountsRoutes.listGuardians, { childId });
  const unlinkGuardian = useApiMutation(accountsRoutes.unlinkGuardian);

  async function confirmUnlink({ id, name }: Guardian): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('guardians.unlinkTitle', { name }),
      text: t('guardians.unlinkText'),
      confirmLabel: t('guardians.unlinkConfirm'),
      destructive: true,
    });
    if (isConfirmed) await unlinkGuardian({ childId, userId: id });
  }

  function renderGuardian(guardian: Guardian, isOneOfSeveral: boolean) {
    const { id, name, email, phone, status, isFirstGuardian } = guardian;
    const isMarkedFirst = isOneOfSeveral && isFirstGuardian;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={[hasKnownName(guardian) && email, phone].filter(Boolean).join('\n')}
        controls={
          isAdmin &&
          isOneOfSeveral && (
            <IconButton
              icon="person-remove-outline"
              label={t('guardians.unlink', { name })}
              onPress={() => confirmUnlink(guardian)}
            />
          )
        }
      >
        {(isMarkedFirst || status !== 'active') && (
          <Row wrap gap="xs">
            {isMarkedFirst && <Pill label={t('guardians.first')} />}
            {status !== 'active' && <AccountStatusPill person={guardian} />}
          </Row>
        )}
      </ListRow>
    );
  }

  return (
    <Section title={title ?? t('guardians.title')}>
      <QueryView query={guardians}>
        {({ items }) => (
          <CardList>
            {items.map((guardian) => renderGuardian(guardian, items.length > 1))}
            {isAdmin && <ListRow icon="person-add" title={t('guardians.link')} onPress={() => setIsSheetOpen(true)} />}
          </CardList>
        )}
      </QueryView>
      {isSheetOpen && (
        <LinkGuardianSheet
          childId={childId}
          firstGuardianId={guardians.data?.items.find(({ isFirstGuardian }) => isFirstGuardian)?.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
