import { formatByteCount, LIMITS } from '@bunkbell/core/common/limits';
import { getFullName } from '@bunkbell/core/registration/child';
import { UserFacingError } from '../../../api/api-error';
import { Avatar, CardList, IconButton, IconTile, ListRow, Segmented } from '../../../components/common';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { ChildFields } from '../../../components/registration/ChildFields';
import { pickPhotos } from '../../../device/pick-files';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import type { StepProps } from './useRegistrationForm';

function PhotoPreview({ form, photo, familyChildren }: StepProps) {
  const returningChild = familyChildren.find((child) => child.id === form.values.childId);
  if (photo) return <Avatar name={getFullName(form.values.child)} imageUri={photo.uri} size={56} />;
  return returningChild?.photoId ? (
    <ChildAvatar child={returningChild} size={56} />
  ) : (
    <IconTile name="camera" size={56} />
  );
}

export function ChildStep(props: StepProps) {
  const { form, familyChildren, photo, choosePhoto } = props;
  const t = useStrings('registration');
  const childOptions = [
    { value: '', label: t('register.newChild') },
    ...familyChildren.map((child) => ({ value: child.id, label: child.firstName })),
  ];

  async function pickPhoto(): Promise<void> {
    const [file] = await pickPhotos();
    if (!file) return;
    // The upload follows the submit, which is too late to learn that the photo is too large.
    if (file.byteCount > LIMITS.photoBytes) {
      throw new UserFacingError(t('photo.tooLarge', { limit: formatByteCount(LIMITS.photoBytes) }));
    }
    choosePhoto(file);
  }

  return (
    <>
      {familyChildren.length > 0 && (
        <Segmented
          options={childOptions}
          value={form.values.childId ?? ''}
          onChange={(childId) => openScreen('RegisterChild', childId ? { childId } : {})}
        />
      )}
      <ChildFields bindField={form.bindField} />
      <CardList>
        <ListRow
          leading={<PhotoPreview {...props} />}
          title={photo ? t('photo.change') : t('common:optionalLabel', { label: t('photo.choose') })}
          subtitle={t('photo.hint')}
          onPress={pickPhoto}
          controls={
            photo && (
              <IconButton icon="trash-outline" label={t('photo.remove')} onPress={() => choosePhoto(undefined)} />
            )
          }
        />
      </CardList>
    </>
  );
}
