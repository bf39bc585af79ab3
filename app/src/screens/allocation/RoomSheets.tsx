import { listRoomNames } from '@bunkbell/core/allocation/room-names';
import { roomRoutes } from '@bunkbell/core/allocation/room-routes';
import {
  MAX_ROOMS_PER_BATCH,
  roomFieldsSchema,
  roomSeriesSchema,
  type Camper,
  type Room,
} from '@bunkbell/core/allocation/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormSheet } from '../../components/accounts/FormSheet';
import { DeleteTargetButton } from '../../components/allocation/DeleteTargetButton';
import { Notice, Row, TextField } from '../../components/common';
import { parseNumberField, useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';

export function AddRoomsSheet({
  sessionId,
  rooms,
  onClose,
}: {
  sessionId: string;
  rooms: Room[];
  onClose: () => void;
}) {
  const t = useStrings('allocation');
  const createRooms = useApiMutation(roomRoutes.createRooms);
  // Both are fixed while the sheet is open, so that a retry describes the same rooms.
  const [roomIds] = useState(() => Array.from({ length: MAX_ROOMS_PER_BATCH }, () => randomUUID()));
  const [existingRooms] = useState(rooms);

  function listNames({ name, building, roomCount }: { name: string; building?: string; roomCount: number }): string[] {
    const takenNames = existingRooms.filter((room) => room.building === building).map((room) => room.name);
    return listRoomNames(name, roomCount, takenNames);
  }

  const toInput = (values: Record<'name' | 'building' | 'beds' | 'roomCount', string>) => ({
    ...values,
    beds: parseNumberField(values.beds),
    roomCount: parseNumberField(values.roomCount),
  });
  const form = useForm({
    schema: roomSeriesSchema,
    initialValues: { name: '', building: '', beds: '', roomCount: '1' },
    toInput,
    async onSubmit(series) {
      const { building, beds } = series;
      await createRooms({
        sessionId,
        rooms: listNames(series).map((name, index) => ({ id: roomIds[index], name, building, beds })),
      });
      onClose();
    },
  });
  const series = roomSeriesSchema.safeParse(toInput(form.values)).data;
  const names = series ? listNames(series) : [];

  return (
    <FormSheet
      title={t('room.add')}
      submitLabel={t('room.addCount', { count: names.length || 1 })}
      form={form}
      onClose={onClose}
    >
      <TextField kind="name" label={t('name')} placeholder={t('room.namePlaceholder')} {...form.bindField('name')} />
      <TextField optional kind="name" label={t('room.building')} {...form.bindField('building')} />
      <Row align="flex-start">
        <TextField grow kind="integer" label={t('room.beds')} {...form.bindField('beds')} />
        <TextField grow kind="integer" label={t('room.roomCount')} {...form.bindField('roomCount')} />
      </Row>
      {names.length > 1 && <Notice text={t('room.numbering', { names: names.join(', ') })} />}
    </FormSheet>
  );
}

export function EditRoomSheet({ room, members, onClose }: { room: Room; members: Camper[]; onClose: () => void }) {
  const t = useStrings('allocation');
  const updateRoom = useApiMutation(roomRoutes.updateRoom);
  const form = useForm({
    schema: roomFieldsSchema,
    initialValues: { name: room.name, building: room.building, beds: String(room.beds) },
    toInput: (values) => ({ ...values, beds: parseNumberField(values.beds) }),
    async onSubmit(fields) {
      await updateRoom({ ...fields, id: room.id });
      onClose();
    },
  });
  return (
    <FormSheet title={t('room.edit')} submitLabel={t('common:save')} form={form} onClose={onClose}>
      <TextField kind="name" label={t('name')} {...form.bindField('name')} />
      <TextField optional kind="name" label={t('room.building')} {...form.bindField('building')} />
      <TextField
        kind="integer"
        label={t('room.beds')}
        hint={t('room.summary', { taken: members.length, beds: room.beds })}
        {...form.bindField('beds')}
      />
      <DeleteTargetButton kind="room" target={room} members={members} onDeleted={onClose} />
    </FormSheet>
  );
}
