import { formatByteCount } from '@bunkbell/core/common/limits';
import { isUpdate } from '@bunkbell/core/messages/rules';
import type { Message } from '@bunkbell/core/messages/schemas';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { Avatar, Card, Column, joinDetails, Pill, Row, Text } from '../common';
import { getExcerpt } from './describe-message';

function ContentPills({ message }: { message: Message }) {
  const t = useStrings('messages');
  if (message.attachments.length === 0 && !isUpdate(message)) return null;
  const [photos, files] = partition(message.attachments, (attachment) => attachment.isPhoto);
  const [firstFile] = files;
  const fileLabel =
    files.length > 1
      ? t('fileCount', { count: files.length })
      : firstFile && joinDetails(firstFile.fileName, formatByteCount(firstFile.byteCount));
  return (
    <Row wrap gap="xs">
      {isUpdate(message) && <Pill tone="warning" icon="refresh" label={t('update')} />}
      {photos.length > 0 && <Pill icon="images" label={t('photoCount', { count: photos.length })} />}
      {fileLabel ? <Pill icon="attach" label={fileLabel} /> : null}
    </Row>
  );
}

interface MessageSummaryCardProps {
  message: Message;
  /** Precedes the time: the author for a parent, the audience for a coordinator. */
  caption: string;
  badge?: ReactNode;
  children?: ReactNode;
  onPress: () => void;
}

export function MessageSummaryCard({ message, caption, badge, children, onPress }: MessageSummaryCardProps) {
  const { formatInstant } = useFormatters();
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Avatar name={message.authorName} />
        <Column grow gap="sm">
          <Column gap="xs">
            <Row gap="sm" align="flex-start" justify="space-between">
              <Text variant="strong" numberOfLines={2}>
                {message.subject}
              </Text>
              {badge ? <View>{badge}</View> : null}
            </Row>
            <Text variant="small" color="softText">
              {joinDetails(caption, formatInstant(message.sentAt ?? message.sendAt))}
            </Text>
            <Text numberOfLines={2}>{getExcerpt(message)}</Text>
          </Column>
          <ContentPills message={message} />
        </Column>
      </Row>
      {children}
    </Card>
  );
}
