import type { Role } from '@bunkbell/core/accounts/roles';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { Person } from '@bunkbell/core/accounts/schemas';
import { useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useStrings } from '../../i18n/useStrings';
import { useApiList, useApiQuery } from '../../services/api-hooks';
import {
  Avatar,
  Button,
  CardList,
  EmptyState,
  Field,
  IconButton,
  ListRow,
  QueryView,
  SearchField,
  Sheet,
} from '../common';
import type { FieldProps } from '../common/Field';
import { PickerTrigger } from '../common/PickerTrigger';
import { describeChildren, describeRoles } from './describe-person';

const PAGE_SIZE = 20;

interface PersonSearchProps {
  /** `staff` includes coordinators and medics. */
  role: Role;
  onSelect: (person: Person) => void;
}

function PersonSearch({ role, onSelect }: PersonSearchProps) {
  const t = useStrings('accounts');
  const [search, setSearch] = useState('');
  const people = useApiList(accountsRoutes.listUsers, { role, search: useDebouncedValue(search), limit: PAGE_SIZE });
  const isParentSearch = role === 'parent';
  return (
    <>
      <SearchField
        label={t(isParentSearch ? 'picker.searchParents' : 'picker.searchTeam')}
        maxLength={100}
        value={search}
        onChange={setSearch}
      />
      <QueryView query={people}>
        {(items) => (
          <CardList>
            {items.map((person) => (
              <ListRow
                key={person.id}
                leading={<Avatar name={person.name} />}
                title={person.name}
                subtitle={isParentSearch ? describeChildren(person) || person.email : describeRoles(person.roles)}
                onPress={() => onSelect(person)}
              />
            ))}
          </CardList>
        )}
      </QueryView>
      {people.data?.length === 0 && (
        <EmptyState icon="search" title={t('picker.emptyTitle')} text={t('picker.emptyText')} />
      )}
      {people.hasMore && <Button compact variant="secondary" label={t('picker.showMore')} onPress={people.loadMore} />}
    </>
  );
}

interface PersonPickerProps extends FieldProps, Pick<PersonSearchProps, 'role'> {
  /** A user's id. Empty or null while nobody is chosen. */
  value: string | null;
  /** An `optional` picker can be cleared, which reports an empty id. */
  onChange: (userId: string, person?: Person) => void;
}

/** A field that picks a parent or a team member by searching. For coordinators and admins. */
export function PersonPicker({ role, value, onChange, ...fieldProps }: PersonPickerProps) {
  const t = useStrings('accounts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pickedPerson, setPickedPerson] = useState<Person>();
  const isPicked = pickedPerson?.id === value;
  const storedPerson = useApiQuery(accountsRoutes.getUser, value && !isPicked ? { id: value } : null).data;

  function selectPerson(person: Person): void {
    setPickedPerson(person);
    setIsSheetOpen(false);
    onChange(person.id, person);
  }

  return (
    <Field {...fieldProps}>
      <PickerTrigger
        {...fieldProps}
        icon="person-outline"
        valueText={value ? ((isPicked ? pickedPerson : storedPerson)?.name ?? '…') : undefined}
        onPress={() => setIsSheetOpen(true)}
        button={
          fieldProps.optional && value ? (
            <IconButton icon="close" label={t('common:clear')} onPress={() => onChange('')} />
          ) : null
        }
      />
      <Sheet title={fieldProps.label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <PersonSearch role={role} onSelect={selectPerson} />
      </Sheet>
    </Field>
  );
}
