import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type { Photo } from '@/domain/photo';
import type { ImageSize } from '@/services/photos';

/** The current photo and its neighbours. Twenty decoded photos would take 250 MB. */
const RENDERED_PHOTO_COUNT = 3;
const SWIPE_THRESHOLD = 10;

interface PhotoCarouselProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  onSwipeStart?: () => void;
  isSwipeEnabled?: boolean;
  renderPhoto: (photo: Photo, index: number, frame: ImageSize) => ReactElement;
}

/** Leaves vertical drags to the page and two fingers to the zoom. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1);
}

/** Fills its parent with the photo at `index`. */
export function PhotoCarousel({
  photos,
  index,
  onIndexChange,
  onSwipeStart,
  isSwipeEnabled = true,
  renderPhoto,
}: PhotoCarouselProps): ReactNode {
  const carouselRef = useRef<CarouselRef>(null);
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState<ImageSize>({ width, height });

  useEffect(() => {
    const carousel = carouselRef.current;
    if (carousel?.getCurrentIndex() !== index) carousel?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      {frame.width > 0 && (
        <Carousel
          // The carousel reads its index once, so it restarts when the photos shift under it.
          key={photos.length}
          ref={carouselRef}
          data={photos}
          defaultIndex={index}
          loop={false}
          renderWindowSize={RENDERED_PHOTO_COUNT}
          scrollEnabled={isSwipeEnabled && photos.length > 1}
          onConfigurePanGesture={configureSwipe}
          onScrollStart={onSwipeStart}
          onSnapToItem={onIndexChange}
          keyExtractor={({ id }) => id}
          renderItem={(page) => renderPhoto(page.item, page.index, frame)}
          style={frame}
        />
      )}
    </View>
  );
}
