import { getAgeOnDate } from '@bunkbell/core/common/dates';
import { photoRoutes } from '@bunkbell/core/registration/photo-routes';
import type { Child } from '@bunkbell/core/registration/schemas';
import { uploadFile } from '../../../api/client';
import { Button, Column, confirmAction, IconButton, joinDetails, Row, Text } from '../../../components/common';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { pickPhotos } from '../../../device/pick-files';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import { useApiMutation } from '../../../services/api-hooks';
import { refreshQueries } from '../../../services/query-client';

export function ChildHero({ child }: { child: Child }) {
  const t = useStrings('registration');
  const { formatDate, getToday } = useFormatters();
  const deletePhoto = useApiMutation(photoRoutes.deleteChildPhoto);
  const age = getAgeOnDate(child.dob, getToday());

  async function replacePhoto(): Promise<void> {
    const [file] = await pickPhotos();
    if (!file) return;
    await uploadFile(photoRoutes.setChildPhoto, { id: child.id }, file);
    await refreshQueries();
  }

  async function confirmPhotoRemoval(): Promise<void> {
    const confirmation = { title: t('photo.removeTitle'), confirmLabel: t('common:remove'), destructive: true };
    if (await confirmAction(confirmation)) await deletePhoto({ id: child.id });
  }

  return (
    <Row gap="lg">
      <ChildAvatar child={child} size={88} />
      <Column grow gap="sm">
        <Column gap="none">
          <Text variant="heading" color="white">
            {joinDetails(t('child.age', { age }), child.gender && t(`common:gender.${child.gender}`))}
          </Text>
          <Text variant="small" color="softWhite">
            {t('child.born', { date: formatDate(child.dob) })}
          </Text>
        </Column>
        <Row wrap gap="sm">
          <Button
            compact
            variant="glass"
            icon="camera-outline"
            label={t(child.photoId ? 'photo.change' : 'photo.add')}
            onPress={replacePhoto}
          />
          {child.photoId !== null && (
            <IconButton variant="glass" icon="trash-outline" label={t('photo.remove')} onPress={confirmPhotoRemoval} />
          )}
        </Row>
      </Column>
    </Row>
  );
}
