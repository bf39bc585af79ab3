import { useState } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { Notice } from '../common';
import { OwnDetailsSheet } from './OwnDetailsSheet';

/** Asks for the user's phone number. It renders nothing once their account has one. */
export function PhoneNotice() {
  const t = useStrings('accounts');
  const { user } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {!user.phone && <Notice icon="call" text={t('account.phonePrompt')} onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && <OwnDetailsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
