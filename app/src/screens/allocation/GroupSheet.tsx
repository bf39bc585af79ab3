import { groupRoutes } from '@bunkbell/core/allocation/group-routes';
import { GROUP_COLOURS, groupFieldsSchema, type Camper, type Group } from '@bunkbell/core/allocation/schemas';
import { StyleSheet } from 'react-native';
import { FormSheet } from '../../components/accounts/FormSheet';
import { PersonPicker } from '../../components/accounts/PersonPicker';
import { DeleteTargetButton } from '../../components/allocation/DeleteTargetButton';
import { Field, Icon, Row, TextField, Touchable } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useForm, type FieldBinding } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { RADII, SIZES, SPACING } from '../../theme/tokens';

const COLOUR_NAMES = Object.keys(GROUP_COLOURS) as (keyof typeof GROUP_COLOURS)[];

function ColourField({ value, onChange, error }: FieldBinding<string>) {
  const t = useStrings('allocation');
  return (
    <Field label={t('group.colour')} error={error}>
      <Row wrap role="radiogroup" aria-label={t('group.colour')} style={styles.palette}>
        {COLOUR_NAMES.map((colourName) => {
          const colour = GROUP_COLOURS[colourName];
          return (
            <Touchable
              key={colourName}
              role="radio"
              aria-label={t(`colour.${colourName}`)}
              aria-checked={colour === value}
              onPress={() => onChange(colour)}
              style={[styles.swatch, { backgroundColor: colour }]}
            >
              {colour === value && <Icon name="checkmark" size={24} color="white" />}
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

interface GroupSheetProps {
  sessionId: string;
  /** Without it, the sheet creates a group. */
  group?: Group;
  members: Camper[];
  defaultColour: string;
  onClose: () => void;
}

export function GroupSheet({ sessionId, group, members, defaultColour, onClose }: GroupSheetProps) {
  const t = useStrings('allocation');
  const newGroupId = useClientId();
  const createGroup = useApiMutation(groupRoutes.createGroup);
  const updateGroup = useApiMutation(groupRoutes.updateGroup);
  const form = useForm({
    schema: groupFieldsSchema,
    initialValues: { name: group?.name ?? '', leaderId: group?.leaderId ?? '', colour: group?.colour ?? defaultColour },
    toInput: (values) => ({ ...values, leaderId: values.leaderId || null }),
    async onSubmit(fields) {
      await (group ? updateGroup({ ...fields, id: group.id }) : createGroup({ ...fields, id: newGroupId, sessionId }));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(group ? 'group.edit' : 'group.add')}
      submitLabel={t('common:save')}
      form={form}
      onClose={onClose}
    >
      <TextField kind="name" label={t('name')} {...form.bindField('name')} />
      <PersonPicker optional role="staff" label={t('group.leader')} {...form.bindField('leaderId')} />
      <ColourField {...form.bindField('colour')} />
      {group && <DeleteTargetButton kind="group" target={group} members={members} onDeleted={onClose} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // Two rows of five.
  palette: { maxWidth: 5 * (SIZES.touchTarget + SPACING.md) },
  swatch: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
