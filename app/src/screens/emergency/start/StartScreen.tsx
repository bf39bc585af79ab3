import { emergencyFormSchema, type EmergencyType } from '@bunkbell/core/emergency/emergency';
import type { Roster } from '@bunkbell/core/sync/roster';
import { orderBy, uniq } from 'es-toolkit/array';
import { useState } from 'react';
import {
  Button,
  CardList,
  Checkbox,
  Chip,
  EmptyState,
  joinDetails,
  Notice,
  PendingScreen,
  Row,
  Screen,
  SelectField,
  TextField,
} from '../../../components/common';
import { openBoard } from '../../../components/emergency/board-navigation';
import { describeMusterPoint, getEmergencyName } from '../../../components/emergency/describe-emergency';
import { useForm, type FieldBinding } from '../../../hooks/useForm';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { listCheckedInChildIds, useEmergencies } from '../../../services/emergency';
import { draftStart, recordStarts } from '../../../services/emergency-commands';
import { useRosters } from '../../../services/sync';
import { useConnectionStore } from '../../../store/connection-store';
import { confirmStart } from '../confirm-start';
import { OngoingCard } from '../OngoingCard';
import { TypePicker } from './TypePicker';

const ALL_SESSIONS = 'all';
const MAX_RECENT_MUSTER_POINTS = 4;

function MusterPointField(binding: FieldBinding<string>) {
  const t = useStrings('emergency');
  const newestFirst = orderBy(useEmergencies(), ['startedAt'], ['desc']);
  const recentPoints = uniq(newestFirst.flatMap(({ musterPoint }) => musterPoint ?? [])).slice(
    0,
    MAX_RECENT_MUSTER_POINTS,
  );
  return (
    <>
      <TextField optional icon="location-outline" label={t('form.musterPoint')} {...binding} />
      {recentPoints.length > 0 && (
        <Row wrap gap="sm">
          {recentPoints.map((point) => (
            <Chip
              key={point}
              label={point}
              isSelected={point === binding.value}
              onPress={() => binding.onChange(point === binding.value ? '' : point)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

function ActiveEmergencies() {
  return useEmergencies().map(
    (emergency) => emergency.status === 'active' && <OngoingCard key={emergency.id} emergency={emergency} />,
  );
}

function StartForm({ mode, rosters }: { mode: 'start' | 'alarm'; rosters: Roster[] }) {
  const t = useStrings('emergency');
  const isServerReachable = useConnectionStore((connection) => connection.isServerReachable);
  const [sessionChoice, setSessionChoice] = useState(ALL_SESSIONS);

  function createOption(value: string, name: string, optionRosters: Roster[]) {
    const count = optionRosters.flatMap(listCheckedInChildIds).length;
    return { value, label: joinDetails(name, t('form.children', { count })), rosters: optionRosters };
  }
  const options = rosters.map((roster) => createOption(roster.session.id, roster.session.name, [roster]));
  if (rosters.length > 1)
    options.unshift(createOption(ALL_SESSIONS, t('form.allSessions', { count: rosters.length }), rosters));
  const selectedOption = options.find(({ value }) => value === sessionChoice) ?? options[0];

  const form = useForm({
    schema: emergencyFormSchema,
    initialValues: { type: 'evacuation' as EmergencyType, musterPoint: '', isDrill: false },
    async onSubmit(input) {
      const drafts = selectedOption?.rosters.map(({ session }) => draftStart(session.id, input)) ?? [];
      const details = joinDetails(selectedOption?.label, drafts[0] && describeMusterPoint(drafts[0]));
      if (!(await confirmStart(mode, input, details))) return;
      const [start] = await recordStarts(drafts);
      if (start) openBoard(start.id);
    },
  });
  const submitLabel = mode === 'start' ? t('start.submit', { name: getEmergencyName(form.values) }) : t('alarm.title');

  return (
    <Screen
      title={t(`${mode}.title`)}
      subtitle={mode === 'start' ? t('start.subtitle', { count: rosters[0]?.staff.length ?? 1 }) : t('alarm.subtitle')}
      gradient="emergency"
      banner={!isServerReachable && <Notice banner tone="warning" icon="cloud-offline" text={t('form.offline')} />}
      footer={<Button grow variant="danger" icon="alert-circle" label={submitLabel} onPress={form.submitForm} />}
    >
      <ActiveEmergencies />
      <TypePicker {...form.bindField('type')} />
      <SelectField
        label={t('common:session')}
        options={options}
        value={selectedOption?.value ?? null}
        onChange={setSessionChoice}
      />
      {form.values.type === 'evacuation' && <MusterPointField {...form.bindField('musterPoint')} />}
      <CardList>
        <Checkbox label={t('form.drill')} description={t('form.drillHint')} {...form.bindField('isDrill')} />
      </CardList>
    </Screen>
  );
}

export default function StartScreen() {
  const t = useStrings('emergency');
  const mode = useHasRole('coordinator') ? 'start' : 'alarm';
  const rostersQuery = useRosters();
  const emergencies = useEmergencies();
  const headerProps = { title: t(`${mode}.title`), gradient: 'emergency' } as const;
  if (!rostersQuery.data) return <PendingScreen {...headerProps} query={rostersQuery} />;

  // During a real emergency a coordinator counts again or switches type instead.
  const hasRealEmergency = ({ session }: Roster) =>
    emergencies.some(({ sessionId, status, isDrill }) => sessionId === session.id && status === 'active' && !isDrill);
  const rosters = rostersQuery.data.filter((roster) => mode === 'alarm' || !hasRealEmergency(roster));
  if (rosters.length > 0) return <StartForm mode={mode} rosters={rosters} />;
  return (
    <Screen {...headerProps}>
      <ActiveEmergencies />
      {rostersQuery.data.length === 0 && (
        <EmptyState icon="bonfire" title={t('home.noSessionTitle')} text={t('home.noSessionText')} />
      )}
    </Screen>
  );
}
