import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { createStylesHook } from '@/hooks/use-theme';
import { getPhotoUri } from '@/operations/storage';

interface PhotoImageProps {
  photoId: string;
  /** `thumbnail` and `cover` fill the frame. `full` shows the whole photo, sharp enough to zoom. */
  variant?: 'thumbnail' | 'cover' | 'full';
  /** Read by screen readers. Omit it if the enclosing control has its own. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A stored photo, or a placeholder if its file is missing. */
export function PhotoImage({
  photoId,
  variant = 'thumbnail',
  label = '',
  style,
}: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const styles = useStyles();
  // An id, not a flag, because a list recycles this component for other photos.
  const [missingPhotoId, setMissingPhotoId] = useState<string | null>(null);
  const isFull = variant === 'full';

  if (missingPhotoId === photoId) {
    return (
      <View style={[styles.frame, styles.filled, style]}>
        <Icon icon={ImageOff} color="onSurfaceVariant" />
        {variant !== 'thumbnail' && <Text variant="caption">{t('find.photos.missing')}</Text>}
      </View>
    );
  }
  return (
    <View style={[styles.frame, !isFull && styles.filled, style]}>
      <Image
        accessibilityLabel={label}
        source={runtime.services.files.getImageSource(getPhotoUri(runtime, photoId))}
        recyclingKey={photoId}
        contentFit={isFull ? 'contain' : 'cover'}
        allowDownscaling={!isFull}
        // A disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        onError={() => setMissingPhotoId(photoId)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  filled: { backgroundColor: colors.surfaceVariant },
}));
