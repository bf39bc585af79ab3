import { createMemberLookup } from '@bunkbell/core/allocation/moves';
import type { Room } from '@bunkbell/core/allocation/schemas';
import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { joinCamperNames } from '../../components/allocation/describe-allocation';
import { OccupancyPill } from '../../components/allocation/OccupancyPill';
import { OfficeSessionGate, type OfficeSessionProps } from '../../components/allocation/OfficeSessionGate';
import { ListRow, ListScreen, Notice, StatTile, TileGrid, type TableColumn } from '../../components/common';
import { useClearedParam } from '../../hooks/useClearedParam';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';
import { useAllocations } from '../../services/allocation';
import { useSessions } from '../../services/sessions';
import { CopyRoomsSheet } from './CopyRoomsSheet';
import { AddRoomsSheet, EditRoomSheet } from './RoomSheets';

function SessionRooms({ session, sessionSelect }: OfficeSessionProps) {
  const t = useStrings('allocation');
  const { data: allocations, error, refetch } = useAllocations(session.id);
  const opensAddSheet = useScreenParams<'Rooms'>().sheet === 'add';
  useClearedParam('sheet');
  const [openSheet, setOpenSheet] = useState<'add' | 'copy' | Room | undefined>(opensAddSheet ? 'add' : undefined);
  const hasOtherSessions = (useSessions().data?.length ?? 0) > 1;
  const closeSheet = () => setOpenSheet(undefined);
  const { rooms = [], campers = [] } = allocations ?? {};
  const listMembers = createMemberLookup(campers, 'room');
  const bedCount = sumBy(rooms, (room) => room.beds);
  const freeBedCount = bedCount - sumBy(rooms, (room) => room.bedsTaken);
  const addAction = { icon: 'add', label: t('room.add'), onPress: () => setOpenSheet('add') } as const;

  const columns: TableColumn<Room>[] = [
    {
      title: t('name'),
      flex: 2,
      renderCell: (room) => <ListRow icon="bed" tone="info" title={room.name} subtitle={room.building} />,
    },
    { title: t('children'), flex: 5, renderCell: (room) => joinCamperNames(listMembers(room.id)) },
    { title: t('room.beds'), flex: 1.4, alignsRight: true, renderCell: (room) => <OccupancyPill room={room} /> },
  ];

  return (
    <>
      <ListScreen
        title={t('room.title')}
        subtitle={session.name}
        actions={[
          hasOtherSessions && { icon: 'copy-outline', label: t('room.copy'), onPress: () => setOpenSheet('copy') },
          { ...addAction, primary: true },
        ]}
        query={{ data: allocations?.rooms, error, refetch }}
        getKey={(room) => room.id}
        table={{ columns, onPressRow: setOpenSheet }}
        empty={{ icon: 'bed', title: t('room.emptyTitle'), text: t('room.emptyText'), action: addAction }}
        renderItem={(room) => (
          <ListRow
            icon="bed"
            tone="info"
            title={room.name}
            subtitle={room.building}
            trailing={<OccupancyPill room={room} />}
            onPress={() => setOpenSheet(room)}
          />
        )}
      >
        {sessionSelect}
        {rooms.length > 0 && (
          <>
            <TileGrid>
              <StatTile icon="home" tone="brand" value={rooms.length} label={t('room.title')} />
              <StatTile icon="bed" tone="info" value={bedCount} label={t('room.beds')} />
              <StatTile icon="checkmark-circle" tone="good" value={freeBedCount} label={t('room.freeBeds')} />
            </TileGrid>
            {campers.length > bedCount && (
              <Notice tone="warning" text={t('room.shortage', { count: campers.length - bedCount })} />
            )}
          </>
        )}
      </ListScreen>
      {openSheet === 'add' && <AddRoomsSheet sessionId={session.id} rooms={rooms} onClose={closeSheet} />}
      {openSheet === 'copy' && <CopyRoomsSheet sessionId={session.id} roomCount={rooms.length} onClose={closeSheet} />}
      {typeof openSheet === 'object' && (
        <EditRoomSheet room={openSheet} members={listMembers(openSheet.id)} onClose={closeSheet} />
      )}
    </>
  );
}

export default function RoomsScreen() {
  const t = useStrings('allocation');
  return <OfficeSessionGate title={t('room.title')} Content={SessionRooms} />;
}
