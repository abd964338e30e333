import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { selectIsOffline } from '../../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectPhotoFileUri } from '../../../store/photoFiles.slice';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '../../../theme';
import { PhotoViewer } from '../PhotoViewer';

export function MenuImages({ urls, hasTitle }: { urls: string[]; hasTitle: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number>();
  const isMissingOffline = useAppSelector(
    state => selectIsOffline(state) && urls.some(url => !selectPhotoFileUri(state, { url, size: 'full' })),
  );

  return (
    <View>
      {hasTitle && (
        <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
          {t('detail.menu.pages')}
        </AppText>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.pages}
      >
        {urls.map((url, index) => (
          <Touchable
            key={index}
            aria-label={t('detail.menu.page', { position: index + 1, total: urls.length })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo url={url} size="card" style={styles.page}>
              <View style={styles.expandBadge}>
                <Icon name="expand" size={12} color="white" />
              </View>
            </Photo>
          </Touchable>
        ))}
      </ScrollView>
      {isMissingOffline && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {t('detail.menu.notStored')}
        </AppText>
      )}
      {viewerIndex !== undefined && (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(undefined)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  title: { marginTop: 20, marginBottom: SPACING.sm },
  note: { marginTop: SPACING.sm },
  scroller: { marginHorizontal: -SCREEN_MARGIN },
  pages: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  page: {
    width: 132,
    height: 184,
    borderWidth: 1,
    borderRadius: RADII.thumbnail,
    borderColor: colors.border,
  },
  expandBadge: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
}));
