import type { Attachment } from '@bunkbell/core/messages/schemas';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import { usePhotoUri } from '../../services/messages';
import { createStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Icon, Touchable } from '../common';

const CELL_PADDING = 3;

/** A square that fills its parent's width. */
export function Thumbnail({ photoId }: { photoId: string }) {
  const styles = useStyles();
  const uri = usePhotoUri(photoId, 'thumbnail');
  return (
    <View style={styles.thumbnail}>
      <Icon name="image-outline" />
      {uri ? (
        <Image source={uri} alt="" accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

export function PhotoGrid({ photos, onOpen }: { photos: Attachment[]; onOpen?: (photoId: string) => void }) {
  const t = useStrings('messages');
  const styles = useStyles();
  const fitsTwoColumns = photos.length <= 2 || photos.length === 4;
  return (
    <View style={styles.grid}>
      {photos.map(({ id, fileName }) => (
        <View key={id} style={[styles.cell, fitsTwoColumns && styles.halfCell]}>
          {onOpen ? (
            <Touchable aria-label={t('photos.open', { name: fileName })} onPress={() => onOpen(id)}>
              <Thumbnail photoId={id} />
            </Touchable>
          ) : (
            <Thumbnail photoId={id} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  halfCell: { width: '50%' },
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: colors.brandTint,
  },
}));
