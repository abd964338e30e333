import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { BUTTON_HEIGHT, createThemedStyles, HEADER_HEIGHT, SCREEN_MARGIN, SPACING } from '../../theme';
import { PAGE_OVERLAP, useHeroLayout } from './useHeroLayout';

export function DetailSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { photoHeight, headerHeight } = useHeroLayout();

  return (
    <Screen isEdgeToEdge>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={photoHeight} radius={0} />
        <View style={styles.page}>
          <SkeletonBlock width="60%" height={28} />
          <SkeletonBlock width="35%" />
          <SkeletonBlock width="75%" />
          <SkeletonBlock width="50%" />
          <SkeletonBlock height={BUTTON_HEIGHT} />
          <SkeletonBlock height={BUTTON_HEIGHT} />
          <View style={styles.paragraph}>
            <SkeletonBlock />
            <SkeletonBlock />
            <SkeletonBlock width="65%" />
          </View>
        </View>
      </Skeleton>
      <IconButton
        icon="back"
        label={t('common.back')}
        variant="onPhoto"
        onPress={() => navigation.goBack()}
        style={[styles.back, { top: headerHeight - HEADER_HEIGHT }]}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { flex: 1, overflow: 'hidden' },
  page: {
    gap: SPACING.md,
    marginTop: -PAGE_OVERLAP,
    paddingTop: SPACING.xl,
    paddingHorizontal: SCREEN_MARGIN,
    borderRadius: PAGE_OVERLAP,
    backgroundColor: colors.background,
  },
  paragraph: { gap: SPACING.md, marginTop: SPACING.xl },
  back: { position: 'absolute', left: SPACING.md, height: HEADER_HEIGHT },
}));
