import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { outingFieldsSchema, wallClockPeriodSchema, type DaySchedule } from '@bunkbell/core/schedule/schemas';
import { Notice, SelectField, TextField, TileGrid } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { selectOfficeSession } from '../../services/sessions';
import { EntrySheet } from './EntrySheet';
import type { ScheduledOuting, ScheduleSheetProps } from './schedule-entry';
import { useWallClockPeriod } from './useWallClockPeriod';

const outingFormSchema = outingFieldsSchema.extend(wallClockPeriodSchema.shape);

interface OutingSheetProps extends ScheduleSheetProps {
  schedule: DaySchedule;
  outing?: ScheduledOuting;
}

export function OutingSheet({ session, date, schedule: { groups, staff }, outing, onClose }: OutingSheetProps) {
  const t = useStrings('schedule');
  const toWallClockPeriod = useWallClockPeriod();
  const newId = useClientId();
  const id = outing?.id ?? newId;
  const saveOuting = useApiMutation(outing ? scheduleRoutes.updateOuting : scheduleRoutes.createOuting);
  const deleteOuting = useApiMutation(scheduleRoutes.deleteOuting);
  const form = useForm({
    schema: outingFormSchema,
    initialValues: {
      title: outing?.title ?? '',
      place: outing?.place ?? '',
      groupId: outing?.groupId ?? '',
      leaderId: outing?.leaderId ?? '',
      date,
      startTime: '10:00',
      endTime: '12:00',
      ...(outing && toWallClockPeriod(outing)),
    },
    toInput: (values) => ({ ...values, leaderId: values.leaderId || null }),
    onSubmit: (fields) => saveOuting({ ...fields, id, sessionId: session.id }).then(onClose),
  });
  const { groupId, leaderId } = form.values;
  const place = useDebouncedValue(form.values.place);

  function openGroups(): void {
    selectOfficeSession(session.id);
    openScreen('Groups');
  }

  function selectGroup(selectedId: string): void {
    const getLeaderId = (searchedId: string) => groups.find((group) => group.id === searchedId)?.leaderId ?? '';
    const isLeaderChosen = leaderId !== '' && leaderId !== getLeaderId(groupId);
    form.setValues({ groupId: selectedId, leaderId: isLeaderChosen ? leaderId : getLeaderId(selectedId) });
  }

  return (
    <EntrySheet
      title={t(outing ? 'outings.edit' : 'outings.add')}
      session={session}
      form={form}
      clashSubject={{ id, place, groupId: groupId || undefined, leaderId: leaderId || undefined }}
      deletion={outing && { name: outing.title, deleteEntry: () => deleteOuting({ id }) }}
      onClose={onClose}
    >
      {groups.length === 0 && <Notice tone="warning" text={t('outings.needsGroups')} onPress={openGroups} />}
      <TextField label={t('outings.name')} {...form.bindField('title')} />
      <TextField label={t('outings.place')} icon="location-outline" {...form.bindField('place')} />
      <TileGrid minTileWidth={150}>
        <SelectField
          label={t('outings.group')}
          options={groups.map((group) => ({ value: group.id, label: group.name }))}
          {...form.bindField('groupId')}
          onChange={selectGroup}
        />
        <SelectField
          label={t('outings.leader')}
          options={[
            { value: '', label: t('outings.noLeader') },
            ...staff.map((person) => ({ value: person.id, label: person.name })),
          ]}
          {...form.bindField('leaderId')}
        />
      </TileGrid>
    </EntrySheet>
  );
}
