import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpeciesIcon } from '@/components/species/species-icon';
import { Hero, HERO_FADE_HEIGHT } from '@/components/ui/hero';
import { Touchable } from '@/components/ui/touchable';
import { getSpeciesIconName, SPECIES_ICONS } from '@/constants/species-icons';
import { SPACING } from '@/constants/theme';
import type { Photo } from '@/domain/photo';
import type { PhotoBrowser } from '@/hooks/use-photo-browser';

import { PhotoCarousel } from './photo-carousel';
import { PhotoCounter } from './photo-counter';
import { PhotoImage } from './photo-image';

const CAROUSEL_HEIGHT = 340;
const ICON_HERO_HEIGHT = 250;
const ICON_SIZE = 140;
/** The hexadecimal alpha that turns the icon's colour into the tint behind it. */
const TINT_ALPHA = '59';

export function SpeciesHero({ speciesId }: { speciesId: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const backgroundColor = SPECIES_ICONS[getSpeciesIconName(speciesId)].color + TINT_ALPHA;
  return (
    <Hero height={ICON_HERO_HEIGHT}>
      <View style={[styles.iconBackground, { backgroundColor, paddingTop: insets.top }]}>
        <SpeciesIcon speciesId={speciesId} size={ICON_SIZE} />
      </View>
    </Hero>
  );
}

export function PhotoHero({
  photos,
  browser,
}: {
  photos: Photo[];
  browser: PhotoBrowser;
}): ReactNode {
  const { t } = useTranslation();
  // A finger that lifts at the end of a swipe must not open the viewer.
  const isSwipingRef = useRef(false);
  return (
    <Hero height={CAROUSEL_HEIGHT}>
      <PhotoCarousel
        photos={photos}
        index={browser.index}
        onIndexChange={(index) => {
          isSwipingRef.current = false;
          browser.setIndex(index);
        }}
        onSwipeStart={() => (isSwipingRef.current = true)}
        renderPhoto={({ id }, index) => (
          <Touchable
            onPress={() => !isSwipingRef.current && browser.openViewer(index)}
            style={styles.fill}
          >
            <PhotoImage
              photoId={id}
              variant="cover"
              label={t('find.photos.open', { number: index + 1 })}
              style={styles.fill}
            />
          </Touchable>
        )}
      />
      <View style={styles.counter}>
        <PhotoCounter index={browser.index} count={photos.length} />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  iconBackground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.xl,
  },
  counter: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: HERO_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
