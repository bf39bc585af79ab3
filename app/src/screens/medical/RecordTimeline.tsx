import { getDoseState } from '@bunkbell/core/medical/doses';
import { listCurrentVisits } from '@bunkbell/core/medical/facts';
import { getOrderTitle } from '@bunkbell/core/medical/orders';
import type { Patient } from '@bunkbell/core/medical/patients';
import { buildTimeline, type TimelineEvent } from '@bunkbell/core/medical/timeline';
import { groupBy } from 'es-toolkit/array';
import { useState } from 'react';
import { Button, CardList, EmptyState, ListRow, Pill, Section } from '../../components/common';
import { AnswerChanges } from '../../components/medical/AnswerChanges';
import { DoseEntries, DoseStatePill, STATE_STYLES } from '../../components/medical/DoseParts';
import type { DoseSelection } from '../../components/medical/DoseSheet';
import { useMedicalText } from '../../components/medical/useMedicalText';
import { VisitDetails } from '../../components/medical/VisitDetails';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';

const PAGE_SIZE = 50;

interface RecordTimelineProps {
  patient: Patient;
  now: string;
  onSelect: (selection: DoseSelection) => void;
}

function TimelineRow({ event, patient, now, onSelect }: RecordTimelineProps & { event: TimelineEvent }) {
  const t = useStrings('medical');
  const { formatDayTime, describeDueTime } = useMedicalText();
  const time = formatDayTime(event.at);

  if (event.type === 'dose') {
    const { dose } = event;
    const { tone } = STATE_STYLES[getDoseState(dose, now)];
    return (
      <ListRow
        icon="medkit"
        tone={tone}
        title={getOrderTitle(dose.order)}
        subtitle={describeDueTime(dose)}
        onPress={() => onSelect({ dose })}
      >
        {dose.records.length > 0 ? <DoseEntries dose={dose} /> : <DoseStatePill dose={dose} now={now} />}
      </ListRow>
    );
  }
  if (event.type === 'visit') {
    const { visit } = event;
    const isCurrent = listCurrentVisits(patient.visits).includes(visit);
    const amendVisit = () => openScreen('ClinicVisit', { childId: patient.id, visitId: visit.id });
    return (
      <ListRow
        icon="bandage"
        tone="info"
        title={visit.complaint}
        trailing={!isCurrent && <Pill label={t('clinic.amended')} />}
        onPress={isCurrent ? amendVisit : undefined}
      >
        <VisitDetails visit={visit} />
      </ListRow>
    );
  }
  if (event.type === 'change') {
    const { byUserName, before, after } = event.change;
    return (
      <ListRow icon="create" tone="warning" title={t('changes.changedBy', { name: byUserName })} subtitle={time}>
        <AnswerChanges before={before} after={after} />
      </ListRow>
    );
  }
  const { type, order } = event;
  const name = type === 'orderStopped' ? order.stoppedByUserName : order.byUserName;
  return (
    <ListRow
      icon="clipboard"
      title={getOrderTitle(order)}
      subtitle={t(`record.${type}`, { time, name: name ?? '', reason: order.stopReason ?? '' })}
    />
  );
}

export function RecordTimeline(props: RecordTimelineProps) {
  const t = useStrings('medical');
  const { formatDate } = useFormatters();
  const { getDate } = useMedicalText();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const events = buildTimeline(props.patient, props.now);
  if (events.length === 0)
    return <EmptyState icon="time-outline" title={t('record.noHistory.title')} text={t('record.noHistory.text')} />;

  return (
    <>
      {Object.entries(groupBy(events.slice(0, visibleCount), ({ at }) => getDate(at))).map(([date, dayEvents]) => (
        <Section key={date} title={date === getDate(props.now) ? t('common:today') : formatDate(date)}>
          <CardList>
            {dayEvents.map((event) => (
              <TimelineRow key={event.key} event={event} {...props} />
            ))}
          </CardList>
        </Section>
      ))}
      {events.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('record.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
