import { formatByteCount, LIMITS } from '@bunkbell/core/common/limits';
import { attachmentRoutes } from '@bunkbell/core/messages/attachment-routes';
import type { Attachment } from '@bunkbell/core/messages/schemas';
import { partition } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { getErrorMessage } from '../../api/api-error';
import { uploadFile, type PickedFile } from '../../api/client';
import { useStrings } from '../../i18n/useStrings';

/** A file that is queued, in transit or has failed. */
export interface Upload {
  id: string;
  file: PickedFile;
  abortController: AbortController;
  progress: number;
  error?: string;
}

export function useAttachmentUploads(initialAttachments: Attachment[]) {
  const t = useStrings('messages');
  const [attachmentsAtMount] = useState(initialAttachments);
  const [attachments, setAttachments] = useState(initialAttachments);
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [limitError, setLimitError] = useState('');

  function updateUpload(id: string, changes: Partial<Upload>): void {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload({ id, abortController }: Upload): void {
    abortController.abort();
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  function removeAttachment(id: string): void {
    setAttachments((current) => current.filter((attachment) => attachment.id !== id));
  }

  async function runUpload(upload: Upload): Promise<void> {
    const { id, file, abortController } = upload;
    updateUpload(id, { progress: 0, error: undefined });
    try {
      const attachment = await uploadFile(attachmentRoutes.uploadAttachment, { id }, file, {
        signal: abortController.signal,
        onProgress: (progress) => updateUpload(id, { progress }),
      });
      setAttachments((current) => [...current, attachment]);
      removeUpload(upload);
    } catch (error) {
      updateUpload(id, { error: getErrorMessage(error) });
    }
  }

  async function addFiles(files: PickedFile[]): Promise<void> {
    const [oversizedFiles, validFiles] = partition(files, (file) => file.byteCount > LIMITS.attachmentBytes);
    const freeSlotCount = LIMITS.attachmentsPerMessage - attachments.length - uploads.length;
    const limitErrors = [
      ...oversizedFiles.map(({ name }) =>
        t('attachments.tooLarge', { name, size: formatByteCount(LIMITS.attachmentBytes) }),
      ),
      ...validFiles
        .slice(freeSlotCount)
        .map(({ name }) => t('attachments.tooMany', { name, count: LIMITS.attachmentsPerMessage })),
    ];
    setLimitError(limitErrors.join('\n'));

    const newUploads = validFiles
      .slice(0, freeSlotCount)
      .map((file) => ({ id: randomUUID(), file, abortController: new AbortController(), progress: 0 }));
    setUploads((current) => [...current, ...newUploads]);
    // One at a time, which keeps the files in order and suits a weak signal.
    for (const upload of newUploads) await runUpload(upload);
  }

  const isDirty = attachments !== attachmentsAtMount;
  return { attachments, uploads, limitError, isDirty, addFiles, runUpload, removeUpload, removeAttachment };
}

export type AttachmentUploader = ReturnType<typeof useAttachmentUploads>;
