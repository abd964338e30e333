import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Photo } from '../../components/Photo';
import { PhotoScrim } from '../../components/PhotoScrim';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { PhotoCounter } from './PhotoCounter';
import { PhotoViewer } from './PhotoViewer';
import { PAGE_OVERLAP, useHeroLayout } from './useHeroLayout';

/** Keeps the start of a swipe from dimming the photo as a press would. */
const PRESS_DELAY_MS = 150;

export const PhotoCarousel = memo(function PhotoCarousel({
  photoUrls,
}: {
  photoUrls: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { photoWidth: width, photoHeight: height, headerHeight } = useHeroLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const total = photoUrls.length;
  const currentIndex = Math.max(Math.min(pageIndex, total - 1), 0);

  if (total === 0) return <Photo url={undefined} size="card" style={{ height }} />;

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photoUrls.map((url, index) => (
          <Touchable
            key={index}
            aria-label={t('detail.photo', { position: index + 1, total })}
            unstable_pressDelay={PRESS_DELAY_MS}
            onPress={() => setViewerIndex(index)}
            style={{ width, height }}
          >
            {/* Only the neighbours of the current page load, which spares a weak signal. */}
            {Math.abs(index - currentIndex) <= 1 && <Photo url={url} size="card" style={styles.photo} />}
          </Touchable>
        ))}
      </ScrollView>
      <PhotoScrim edge="top" height={headerHeight} opacity={0.5} />
      <View aria-hidden style={styles.counter}>
        <PhotoCounter index={currentIndex} total={total} />
      </View>
      {viewerIndex !== undefined && (
        <PhotoViewer urls={photoUrls} initialIndex={viewerIndex} onClose={() => setViewerIndex(undefined)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  photo: { flex: 1 },
  counter: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: PAGE_OVERLAP + SPACING.md,
    pointerEvents: 'none',
  },
});
