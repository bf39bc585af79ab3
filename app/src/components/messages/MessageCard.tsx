import { formatByteCount } from '@bunkbell/core/common/limits';
import { isUpdate } from '@bunkbell/core/messages/rules';
import type { Attachment, Message } from '@bunkbell/core/messages/schemas';
import { partition } from 'es-toolkit/array';
import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { downloadAttachment } from '../../services/messages';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Avatar, Card, Column, ListRow, Pill, Row, Text } from '../common';
import { PhotoGrid } from './PhotoGrid';

// Lazy, which keeps the list of top-level domains out of the app's first download.
const LinkedText = lazy(() => import('./LinkedText'));

function FileRow({ file }: { file: Attachment }) {
  return (
    <View style={useStyles().file}>
      <ListRow
        icon="document-text"
        tone="info"
        title={file.fileName}
        subtitle={formatByteCount(file.byteCount)}
        onPress={() => downloadAttachment(file)}
      />
    </View>
  );
}

interface MessageContentCardProps extends Pick<Message, 'authorName' | 'body' | 'attachments'> {
  timeLabel: string;
  isUpdate: boolean;
  onOpenPhoto?: (photoId: string) => void;
}

/** A message as parents see it. The preview shows a draft with it too. */
export function MessageContentCard(props: MessageContentCardProps) {
  const t = useStrings('messages');
  const [photos, files] = partition(props.attachments, (attachment) => attachment.isPhoto);
  return (
    <Card>
      <Row>
        <Avatar name={props.authorName} />
        <Column grow gap="none">
          <Text variant="strong">{props.authorName}</Text>
          <Text variant="small" color="softText">
            {props.timeLabel}
          </Text>
        </Column>
        {props.isUpdate && <Pill tone="warning" icon="refresh" label={t('update')} />}
      </Row>
      <Text selectable>
        <Suspense fallback={props.body}>
          <LinkedText text={props.body} />
        </Suspense>
      </Text>
      {photos.length > 0 && <PhotoGrid photos={photos} onOpen={props.onOpenPhoto} />}
      {files.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
    </Card>
  );
}

export function MessageCard({ message }: { message: Message }) {
  const { formatInstant } = useFormatters();
  return (
    <MessageContentCard
      {...message}
      timeLabel={formatInstant(message.sentAt ?? message.sendAt)}
      isUpdate={isUpdate(message)}
      onOpenPhoto={(attachmentId) => openScreen('MessagePhotos', { messageId: message.id, attachmentId })}
    />
  );
}

const useStyles = createStyles((colors) => ({
  file: { paddingHorizontal: SPACING.md, borderRadius: RADII.button, borderWidth: 1, borderColor: colors.line },
}));
