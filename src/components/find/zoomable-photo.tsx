import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Photo } from '@/domain/photo';
import { usePhotoZoom, type PhotoZoomOptions } from '@/hooks/use-photo-zoom';

import { PhotoImage } from './photo-image';

export function ZoomablePhoto(props: PhotoZoomOptions & { photo: Photo }): ReactNode {
  const { gesture, zoomStyle } = usePhotoZoom(props);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, zoomStyle]}>
          <PhotoImage photoId={props.photo.id} variant="full" style={styles.frame} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
