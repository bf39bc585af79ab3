import { formatByteCount, LIMITS } from '@bunkbell/core/common/limits';
import type { Attachment } from '@bunkbell/core/messages/schemas';
import { StyleSheet, View } from 'react-native';
import type { PickedFile } from '../../api/client';
import {
  CardList,
  Column,
  FieldError,
  IconButton,
  ListRow,
  ProgressBar,
  showErrorToast,
} from '../../components/common';
import { Thumbnail } from '../../components/messages/PhotoGrid';
import { pickDocuments, pickPhotos } from '../../device/pick-files';
import { useStrings } from '../../i18n/useStrings';
import type { AttachmentUploader, Upload } from './useAttachmentUploads';

function AttachmentRow({ attachment, onRemove }: { attachment: Attachment; onRemove: () => void }) {
  const t = useStrings('messages');
  const { id, fileName, byteCount, isPhoto } = attachment;
  const thumbnail = (
    <View style={styles.thumbnail}>
      <Thumbnail photoId={id} />
    </View>
  );
  return (
    <ListRow
      {...(isPhoto ? { leading: thumbnail } : { icon: 'document-text', tone: 'info' })}
      title={fileName}
      subtitle={formatByteCount(byteCount)}
      controls={<IconButton icon="close" label={t('attachments.remove', { name: fileName })} onPress={onRemove} />}
    />
  );
}

function UploadRow({ upload, uploader }: { upload: Upload; uploader: AttachmentUploader }) {
  const t = useStrings('messages');
  const { name } = upload.file;
  const hasFailed = upload.error !== undefined;
  const controls = (
    <>
      {hasFailed && (
        <IconButton
          icon="refresh"
          label={t('attachments.retry', { name })}
          onPress={() => uploader.runUpload(upload)}
        />
      )}
      <IconButton
        icon="close"
        label={t('attachments.remove', { name })}
        onPress={() => uploader.removeUpload(upload)}
      />
    </>
  );
  return (
    <ListRow icon={hasFailed ? undefined : 'cloud-upload'} title={name} controls={controls}>
      {hasFailed ? (
        <FieldError message={upload.error} />
      ) : (
        <ProgressBar value={upload.progress} total={1} label={t('attachments.uploading', { name })} />
      )}
    </ListRow>
  );
}

export function AttachmentFields({ uploader }: { uploader: AttachmentUploader }) {
  const t = useStrings('messages');
  const { attachments, uploads } = uploader;
  const hasFreeSlot = attachments.length + uploads.length < LIMITS.attachmentsPerMessage;

  function attachFiles(pickFiles: (options: { multiple: boolean }) => Promise<PickedFile[]>): void {
    pickFiles({ multiple: true }).then(uploader.addFiles, showErrorToast);
  }

  return (
    <Column gap="sm">
      <FieldError message={uploader.limitError} />
      <CardList>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            onRemove={() => uploader.removeAttachment(attachment.id)}
          />
        ))}
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} uploader={uploader} />
        ))}
        {hasFreeSlot && (
          <ListRow
            icon="attach"
            title={t('attachments.attachFile')}
            subtitle={t('attachments.limits', {
              count: LIMITS.attachmentsPerMessage,
              size: formatByteCount(LIMITS.attachmentBytes),
            })}
            onPress={() => attachFiles(pickDocuments)}
          />
        )}
        {hasFreeSlot && (
          <ListRow icon="images" title={t('attachments.attachPhotos')} onPress={() => attachFiles(pickPhotos)} />
        )}
      </CardList>
    </Column>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 42 } });
