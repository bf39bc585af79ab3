import { SetupChecklist } from '../../components/accounts/SetupChecklist';
import { CardList, ListRow, Screen, Section, TileGrid } from '../../components/common';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import type { ManageSection } from '../../navigation/area';
import { MenuBadge } from '../../navigation/MenuBadge';
import { openScreen } from '../../navigation/navigate';
import { useMenus } from '../../navigation/screen-registry';

const SECTIONS: ManageSection[] = ['enrolment', 'camp', 'organisation'];

export default function ManageScreen() {
  const t = useStrings('common');
  const { organisation } = useProfile();
  const { manageItems } = useMenus('team');

  function renderSection(section: ManageSection) {
    const items = manageItems.filter((item) => item.manage?.section === section);
    if (items.length === 0) return null;
    return (
      <Section key={section} title={t(`manage.${section}`)}>
        <CardList>
          {items.map(({ name, icon, manage, getLabel, useBadgeCount }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={manage?.tone}
              title={getLabel()}
              subtitle={manage?.getDescription()}
              trailing={useBadgeCount && <MenuBadge useCount={useBadgeCount} />}
              onPress={() => openScreen(name)}
            />
          ))}
        </CardList>
      </Section>
    );
  }

  return (
    <Screen fullWidth title={t('manage.title')} subtitle={organisation.name}>
      <SetupChecklist />
      <TileGrid minTileWidth={300}>{SECTIONS.map(renderSection)}</TileGrid>
    </Screen>
  );
}
