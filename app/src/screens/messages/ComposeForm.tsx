import { audienceSchema, newMessageSchema, type Message, type NewMessage } from '@bunkbell/core/messages/schemas';
import { sendingRoutes } from '@bunkbell/core/messages/sending-routes';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { UserFacingError } from '../../api/api-error';
import {
  Button,
  CardList,
  confirmAction,
  ListRow,
  Notice,
  Screen,
  showToast,
  TextField,
} from '../../components/common';
import { describeAudience } from '../../components/messages/describe-message';
import { useDraftAutosave } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../i18n/useStrings';
import { goBack, replaceScreen } from '../../navigation/navigate';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';
import { AttachmentFields } from './AttachmentFields';
import { AudienceFields } from './AudienceFields';
import { matchesInput, toMessageInput, type MessageDraft } from './message-draft';
import { PreviewSheet } from './PreviewSheet';
import { ScheduleFields } from './ScheduleFields';
import { useAttachmentUploads } from './useAttachmentUploads';

interface ComposeFormProps {
  title: string;
  draftKey: string;
  initialDraft: MessageDraft;
  isRestored: boolean;
  /** The first message of the thread that this draft updates. */
  thread?: Message;
}

export function ComposeForm({ title, draftKey, initialDraft, isRestored, thread }: ComposeFormProps) {
  const t = useStrings('messages');
  const sendMessage = useApiMutation(sendingRoutes.sendMessage);
  const postUpdate = useApiMutation(sendingRoutes.postUpdate);
  const [previewedInput, setPreviewedInput] = useState<NewMessage>();
  const uploader = useAttachmentUploads(initialDraft.attachments);
  const { attachments } = uploader;
  const hasUnfinishedUploads = uploader.uploads.length > 0;

  const form = useForm({
    schema: newMessageSchema,
    initialValues: initialDraft.values,
    toInput: (values) => toMessageInput(values, attachments),
    onSubmit(input) {
      if (hasUnfinishedUploads) throw new UserFacingError(t('attachments.unfinished'));
      Keyboard.dismiss();
      setPreviewedInput(input);
    },
  });
  const { values } = form;
  const draft = useMemo(() => ({ values, attachments }), [values, attachments]);
  const { isSaved, discardDraft } = useDraftAutosave(draftKey, {
    values: draft,
    isDirty: form.isDirty || uploader.isDirty,
  });
  const hasDraft = isSaved || isRestored;
  const summaryQuery = useApiQuery(
    sendingRoutes.summariseAudience,
    audienceSchema.safeParse(values.audience).data ?? null,
  );
  const summary = summaryQuery.data;
  useUnsavedChangesGuard({ isDirty: hasUnfinishedUploads, isSubmitting: false });

  async function sendDraft(input: NewMessage): Promise<void> {
    const message = await (thread ? postUpdate({ ...input, messageId: thread.id }) : sendMessage(input));
    setPreviewedInput(undefined);
    if (!matchesInput(message, input)) {
      form.setValues({ id: randomUUID() });
      return;
    }
    await discardDraft();
    replaceScreen('SentMessage', { messageId: message.id });
    showToast(t(message.status === 'scheduled' ? 'compose.scheduled' : 'compose.sent'));
  }

  async function confirmDiscard(): Promise<void> {
    const confirmation = { title: t('compose.discardTitle'), text: t('compose.discardText') };
    if (!(await confirmAction({ ...confirmation, confirmLabel: t('common:unsaved.discard'), destructive: true })))
      return;
    await discardDraft();
    goBack();
  }

  const submitLabel = summary?.familyCount
    ? t(values.isScheduled ? 'compose.scheduleFor' : 'compose.sendTo', {
        families: t('familyCount', { count: summary.familyCount }),
      })
    : t('compose.preview');

  return (
    <Screen
      title={title}
      subtitle={t(hasDraft ? 'compose.draftSaved' : 'compose.draftHint')}
      actions={[hasDraft && { icon: 'trash-outline', label: t('compose.discard'), onPress: confirmDiscard }]}
      banner={
        values.id === initialDraft.values.id ? undefined : (
          <Notice banner tone="warning" text={t('compose.alreadySent')} />
        )
      }
      footer={<Button grow icon={values.isScheduled ? 'time' : 'send'} label={submitLabel} onPress={form.submitForm} />}
    >
      {thread ? (
        <CardList>
          <ListRow icon="refresh" tone="warning" title={thread.subject} subtitle={describeAudience(thread)} />
        </CardList>
      ) : (
        <>
          <AudienceFields form={form} summary={summary} />
          <TextField label={t('compose.subject')} {...form.bindField('subject')} />
        </>
      )}
      <TextField
        label={t('message')}
        lineCount={7}
        hint={thread && t('compose.updateHint')}
        {...form.bindField('body')}
      />
      <AttachmentFields uploader={uploader} />
      <ScheduleFields form={form} />
      {previewedInput && (
        <PreviewSheet
          input={previewedInput}
          attachments={attachments}
          isUpdate={thread !== undefined}
          summaryQuery={summaryQuery}
          onSend={() => sendDraft(previewedInput)}
          onClose={() => setPreviewedInput(undefined)}
        />
      )}
    </Screen>
  );
}
