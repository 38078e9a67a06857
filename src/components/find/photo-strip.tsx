import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { Photo } from '@/domain/photo';
import { usePhotoBrowser } from '@/hooks/use-photo-browser';
import { createStylesHook } from '@/hooks/use-theme';

import { PhotoImage } from './photo-image';
import { PhotoViewer } from './photo-viewer';

const THUMBNAIL_SIZE = 104;

interface PhotoStripProps {
  photos: Photo[];
  onRemove: (photoId: string) => void;
}

/** The form's thumbnails. Each opens in the viewer, and the newest is scrolled into view. */
export function PhotoStrip({ photos, onRemove }: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const browser = usePhotoBrowser(photos.length);
  if (photos.length === 0) return null;
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {photos.map(({ id }, index) => (
          <View key={id}>
            <Touchable
              aria-label={t('find.photos.open', { number: index + 1 })}
              onPress={() => browser.openViewer(index)}
            >
              <PhotoImage photoId={id} style={styles.thumbnail} />
            </Touchable>
            <Touchable
              aria-label={t('find.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(id)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon icon={X} size={SIZES.smallIcon} />
              </View>
            </Touchable>
          </View>
        ))}
      </ScrollView>
      <PhotoViewer photos={photos} browser={browser} onDelete={onRemove} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.field },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
