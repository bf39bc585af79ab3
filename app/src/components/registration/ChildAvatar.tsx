import { getFullName } from '@bunkbell/core/registration/child';
import { photoRoutes } from '@bunkbell/core/registration/photo-routes';
import { useApiImage } from '../../services/files';
import { Avatar } from '../common';

interface ChildAvatarProps {
  child: { id: string; firstName: string; lastName: string; photoId: string | null };
  size?: number;
}

function PhotoAvatar({ child, size }: ChildAvatarProps) {
  const imageUri = useApiImage(child.photoId, photoRoutes.getChildPhoto, { id: child.id });
  return <Avatar name={getFullName(child)} imageUri={imageUri} size={size} />;
}

export function ChildAvatar({ child, size }: ChildAvatarProps) {
  return child.photoId ? <PhotoAvatar child={child} size={size} /> : <Avatar name={getFullName(child)} size={size} />;
}
