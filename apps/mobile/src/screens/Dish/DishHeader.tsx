import { getLocalizedText, type GlossaryEntry } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CATEGORY_ICONS } from '../../components/glossary/categoryIcons';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '../../theme';

interface DishHeaderProps {
  entry: GlossaryEntry;
  restaurantCount: number;
}

export function DishHeader({ entry, restaurantCount }: DishHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();

  return (
    <View style={styles.header}>
      <View style={styles.card}>
        <View style={styles.category}>
          <Icon name={CATEGORY_ICONS[entry.category]} size={13} color="accent" />
          <AppText variant="captionStrong" color="accent">
            {t(`glossary.categories.${entry.category}`)}
          </AppText>
        </View>
        <AppText role="heading" variant="serifTitle" maxFontSizeMultiplier={1.4}>
          {getLocalizedText(language, entry.name, entry.nameGreek)}
        </AppText>
        <AppText color="textMuted">{language === 'en' ? entry.nameGreek : entry.name}</AppText>
        <AppText variant="serifBody" style={styles.description}>
          {getLocalizedText(language, entry.description, entry.descriptionGreek)}
        </AppText>
      </View>
      <SectionHeader title={t('glossary.whereToEat')}>
        {restaurantCount > 0 && (
          <AppText color="textMuted">{t('restaurant.count', { count: restaurantCount })}</AppText>
        )}
      </SectionHeader>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  card: { padding: 20, borderRadius: RADII.card, backgroundColor: colors.accentTint },
  category: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: SPACING.sm },
  description: { marginTop: SPACING.sm },
}));
