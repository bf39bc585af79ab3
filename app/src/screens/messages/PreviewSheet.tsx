import type { Attachment, AudienceSummary, NewMessage } from '@bunkbell/core/messages/schemas';
import { Button, CardList, joinDetails, ListRow, QueryView, Sheet, Text } from '../../components/common';
import { describeAudience } from '../../components/messages/describe-message';
import { MessageContentCard } from '../../components/messages/MessageCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import type { QueryState } from '../../services/api-hooks';

interface PreviewSheetProps {
  input: NewMessage;
  attachments: Attachment[];
  isUpdate: boolean;
  summaryQuery: QueryState<AudienceSummary>;
  onSend: () => Promise<void>;
  onClose: () => void;
}

export function PreviewSheet({ input, attachments, isUpdate, summaryQuery, onSend, onClose }: PreviewSheetProps) {
  const t = useStrings('messages');
  const { formatDate } = useFormatters();
  const { user } = useProfile();
  const { audience, subject, body, schedule } = input;
  const timeLabel = schedule
    ? t('compose.dateAndTime', { date: formatDate(schedule.date, 'weekdayDayMonth'), time: schedule.time })
    : t('compose.now');

  function describeRecipients({ familyCount, parentCount, parentNames }: AudienceSummary): string {
    if (parentNames.length > 0) return parentNames.join(', ');
    return joinDetails(t('familyCount', { count: familyCount }), t('parentCount', { count: parentCount }));
  }

  const footer = (
    <>
      <Button variant="outline" label={t('common:edit')} onPress={onClose} />
      <Button
        grow
        icon={schedule ? 'time' : 'send'}
        label={t(schedule ? 'compose.schedule' : 'compose.sendNow')}
        disabled={!summaryQuery.data}
        onPress={onSend}
      />
    </>
  );
  return (
    <Sheet title={t('compose.preview')} onClose={onClose} footer={footer}>
      <QueryView query={summaryQuery}>
        {(summary) => (
          <CardList>
            <ListRow
              icon="people"
              tone="info"
              title={describeAudience({ audience, audienceName: summary.audienceName })}
              subtitle={describeRecipients(summary)}
            />
          </CardList>
        )}
      </QueryView>
      <Text variant="heading">{subject}</Text>
      <MessageContentCard
        authorName={user.name}
        timeLabel={timeLabel}
        isUpdate={isUpdate}
        body={body}
        attachments={attachments}
      />
      <Text variant="small" color="softText">
        {t('compose.channels')}
      </Text>
    </Sheet>
  );
}
