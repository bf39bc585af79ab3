import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { useState } from 'react';
import { callApi } from '../../api/client';
import { OwnDetailsSheet } from '../../components/accounts/OwnDetailsSheet';
import { describeRoles } from '../../components/accounts/describe-person';
import { Button, CardList, confirmAction, ListRow, Screen, Section, Segmented, Text } from '../../components/common';
import { EmailCopiesRow } from '../../components/messages/EmailCopiesRow';
import { OfficeContact } from '../../components/messages/OfficeContact';
import { FamilyExportRow } from '../../components/operations/DataExportRow';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useMenus, useSide } from '../../navigation/screen-registry';
import { signOut } from '../../services/sign-in';
import { usePreferencesStore, type ThemePreference } from '../../store/preferences-store';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { UserSummary } from './UserSummary';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

function SideSwitch() {
  const t = useStrings('accounts');
  const otherSide = useSide() === 'team' ? 'family' : 'team';
  const firstTab = useMenus(otherSide).tabItems.find((item) => item.tab === otherSide);
  if (!firstTab) return null;
  return (
    <CardList>
      <ListRow
        icon="swap-horizontal"
        tone="warning"
        title={t(`account.switchTo.${otherSide}.title`)}
        subtitle={t(`account.switchTo.${otherSide}.text`)}
        onPress={() => openScreen(firstTab.name)}
      />
    </CardList>
  );
}

export default function AccountScreen() {
  const t = useStrings('accounts');
  const { user, organisation } = useProfile();
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const [openSheet, setOpenSheet] = useState<'details' | 'password'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function signOutEverywhere(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'phone-portrait',
      title: t('account.signOutEverywhereTitle'),
      text: t('account.signOutEverywhereText'),
      confirmLabel: t('account.signOutEverywhere'),
    });
    if (!isConfirmed) return;
    await callApi(accountsRoutes.signOutOtherDevices, {});
    await signOut();
  }

  return (
    <Screen
      title={t('account.title')}
      subtitle={organisation.name}
      hero={
        <UserSummary user={user}>
          <Text variant="smallStrong" color="paleAmber">
            {describeRoles(user.roles)}
          </Text>
        </UserSummary>
      }
    >
      <SideSwitch />
      <Section title={t('account.details')}>
        <CardList>
          <ListRow
            icon="person"
            title={t('account.nameAndPhone')}
            subtitle={user.phone ?? t('account.addPhone')}
            onPress={() => setOpenSheet('details')}
          />
          <ListRow icon="key" title={t('account.changePassword')} onPress={() => setOpenSheet('password')} />
          <ListRow
            icon="phone-portrait"
            title={t('account.signOutEverywhere')}
            subtitle={t('account.signOutEverywhereHint')}
            onPress={signOutEverywhere}
          />
        </CardList>
      </Section>
      {user.roles.includes('parent') && (
        <Section title={t('account.family')}>
          <CardList>
            <EmailCopiesRow />
            <FamilyExportRow />
          </CardList>
        </Section>
      )}
      <Section title={t('account.theme')}>
        <Segmented
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
          value={theme}
          onChange={(value) => usePreferencesStore.setState({ theme: value })}
        />
      </Section>
      <OfficeContact title={organisation.name} />
      <Button variant="dangerOutline" icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
      {openSheet === 'details' && <OwnDetailsSheet onClose={closeSheet} />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
    </Screen>
  );
}
