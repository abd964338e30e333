import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SCREEN_MARGIN, SPACING } from '../../theme';

interface DiscoverSectionProps {
  title: string;
  onSeeAll?: () => void;
  /** Lays the children in one line that scrolls from edge to edge. */
  isCarousel?: boolean;
  children: ReactNode;
}

export function DiscoverSection({
  title,
  onSeeAll,
  isCarousel = false,
  children,
}: DiscoverSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <View style={styles.inset}>
        <SectionHeader title={title}>
          {onSeeAll && (
            <TextButton
              label={t('common.seeAll')}
              aria-label={t('discover.seeAllOf', { title })}
              textVariant="labelStrong"
              onPress={onSeeAll}
            />
          )}
        </SectionHeader>
      </View>
      {isCarousel ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.inset, styles.carousel]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.inset}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_MARGIN },
  carousel: { gap: SPACING.md },
});
