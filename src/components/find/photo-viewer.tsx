import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { SPACING } from '@/constants/theme';
import type { Photo } from '@/domain/photo';
import { useBackButton } from '@/hooks/use-back-button';
import type { PhotoBrowser } from '@/hooks/use-photo-browser';
import { createStylesHook } from '@/hooks/use-theme';

import { PhotoCarousel } from './photo-carousel';
import { PhotoCounter } from './photo-counter';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps {
  photos: Photo[];
  browser: PhotoBrowser;
  onDelete: (photoId: string) => void;
}

/** A find's photos over the whole screen, while `browser` has the viewer open. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const { isViewerOpen, closeViewer } = props.browser;
  useBackButton(isViewerOpen, closeViewer);
  if (!isViewerOpen) return null;
  return (
    <Overlay isActive>
      <ViewerContent {...props} />
    </Overlay>
  );
}

function ViewerContent({ photos, browser, onDelete }: PhotoViewerProps): ReactNode {
  const { index, setIndex, closeViewer } = browser;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const photoId = photos[index]?.id;
  if (!photoId) return null;
  const isZoomed = zoomedPhotoId === photoId;
  const setIsZoomed = (shouldZoom: boolean): void => setZoomedPhotoId(shouldZoom ? photoId : null);

  function showPhoto(nextIndex: number): void {
    setZoomedPhotoId(null);
    setIndex(nextIndex);
  }

  return (
    <View
      role="dialog"
      aria-label={t('fields.label.photos')}
      onAccessibilityEscape={closeViewer}
      style={styles.viewer}
    >
      <StatusBar style="light" />
      <PhotoCarousel
        photos={photos}
        index={index}
        onIndexChange={showPhoto}
        isSwipeEnabled={!isZoomed}
        renderPhoto={(photo, _photoIndex, frame) => (
          <ZoomablePhoto
            photo={photo}
            frame={frame}
            isZoomed={zoomedPhotoId === photo.id}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <View style={[styles.bar, { top: insets.top + SPACING.sm }]}>
        <IconButton icon={X} label={t('common.actions.close')} onPress={closeViewer} />
        <PhotoCounter index={index} count={photos.length} />
        <IconButton
          icon={Trash}
          color="error"
          label={t('find.photos.delete')}
          onPress={() => onDelete(photoId)}
        />
      </View>
      <View style={[styles.bar, { bottom: insets.bottom + SPACING.lg }]}>
        <IconButton
          icon={ChevronLeft}
          label={t('find.photos.previous')}
          disabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'find.photos.zoomOut' : 'find.photos.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('find.photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.scrim },
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
