import type { Attachment } from '@bunkbell/core/messages/schemas';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { FlatList, ScrollView, View, type LayoutRectangle } from 'react-native';
import { Button, PendingScreen } from '../../components/common';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';
import { downloadAttachment, useMessage, usePhotoUri } from '../../services/messages';
import { createStyles, useIsWide } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const MAX_ZOOM_SCALE = 4;

function PhotoPage({ photo, frame: { width, height } }: { photo: Attachment; frame: LayoutRectangle }) {
  const thumbnailUri = usePhotoUri(photo.id, 'thumbnail');
  const uri = usePhotoUri(photo.id, 'large') ?? thumbnailUri;
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} style={{ width, height }}>
      <Image
        source={uri}
        alt={photo.fileName}
        accessibilityLabel={photo.fileName}
        cachePolicy="memory"
        contentFit="contain"
        style={{ width, height }}
      />
    </ScrollView>
  );
}

function PhotoPager({
  subject,
  photos,
  initialIndex,
}: {
  subject: string;
  photos: Attachment[];
  initialIndex: number;
}) {
  const t = useStrings('messages');
  const styles = useStyles();
  const isWide = useIsWide();
  const listRef = useRef<FlatList<Attachment>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const photo = photos[index];

  function renderPageButton(label: string, targetIndex: number) {
    const showPhoto = () => listRef.current?.scrollToIndex({ index: targetIndex });
    return <Button grow variant="secondary" label={label} disabled={!photos[targetIndex]} onPress={showPhoto} />;
  }

  return (
    <ScreenFrame
      fullWidth
      title={t('photos.position', { number: index + 1, total: photos.length })}
      subtitle={subject}
      actions={[
        { icon: 'download-outline', label: t('photos.save'), onPress: () => photo && downloadAttachment(photo) },
      ]}
      footer={
        photos.length > 1 && (
          <>
            {renderPageButton(t('photos.previous'), index - 1)}
            {renderPageButton(t('photos.next'), index + 1)}
          </>
        )
      }
      renderContent={() => (
        <View
          style={[styles.viewport, isWide && styles.wideViewport]}
          onLayout={(event) => setFrame(event.nativeEvent.layout)}
        >
          {frame && frame.width > 0 && (
            <FlatList
              // Remounts after a rotation, which would otherwise leave the list between two pages.
              key={frame.width}
              ref={listRef}
              horizontal
              pagingEnabled
              tabIndex={0}
              showsHorizontalScrollIndicator={false}
              data={photos}
              initialScrollIndex={index}
              initialNumToRender={1}
              windowSize={3}
              getItemLayout={(_, itemIndex) => ({
                index: itemIndex,
                length: frame.width,
                offset: frame.width * itemIndex,
              })}
              onScroll={(event) => setIndex(Math.round(event.nativeEvent.contentOffset.x / frame.width))}
              renderItem={({ item }) => <PhotoPage photo={item} frame={frame} />}
            />
          )}
        </View>
      )}
    />
  );
}

export default function MessagePhotosScreen() {
  const t = useStrings('messages');
  const { messageId, attachmentId } = useScreenParams<'MessagePhotos'>();
  const messageQuery = useMessage(messageId);
  if (!messageQuery.data) return <PendingScreen title={t('photos.title')} query={messageQuery} />;
  const photos = messageQuery.data.attachments.filter((attachment) => attachment.isPhoto);
  const photoIndex = photos.findIndex(({ id }) => id === attachmentId);
  return <PhotoPager subject={messageQuery.data.subject} photos={photos} initialIndex={Math.max(0, photoIndex)} />;
}

const useStyles = createStyles((colors) => ({
  viewport: { flex: 1, backgroundColor: colors.navy },
  wideViewport: { marginTop: SPACING.lg },
}));
