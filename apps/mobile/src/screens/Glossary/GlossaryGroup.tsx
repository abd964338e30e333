import { getLocalizedText, type GlossaryCategory, type GlossaryEntry } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { CATEGORY_ICONS } from '../../components/glossary/categoryIcons';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/layout/IconTile';
import { RowGroup } from '../../components/layout/RowGroup';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppNavigation } from '../../navigation/routes';
import { SCREEN_MARGIN, SPACING } from '../../theme';

export interface GlossaryGroupProps {
  category: GlossaryCategory;
  entries: GlossaryEntry[];
}

export function GlossaryGroup({ category, entries }: GlossaryGroupProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <IconTile icon={CATEGORY_ICONS[category]} />
        <AppText role="heading" variant="section" style={styles.grow}>
          {t(`glossary.categories.${category}`)}
        </AppText>
      </View>
      <RowGroup>
        {entries.map(entry => (
          <GlossaryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </View>
  );
}

function GlossaryRow({ entry }: { entry: GlossaryEntry }): ReactElement {
  const language = useLanguage();
  const navigation = useAppNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Dish', { entryId: entry.id })} style={styles.row}>
      <View style={styles.grow}>
        <AppText variant="bodyStrong">
          {getLocalizedText(language, entry.name, entry.nameGreek)}
          {language === 'en' && (
            <AppText variant="caption" color="textMuted">{`  ${entry.nameGreek}`}</AppText>
          )}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {getLocalizedText(language, entry.description, entry.descriptionGreek)}
        </AppText>
      </View>
      <Icon name="chevronRight" size={12} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  grow: { flex: 1, gap: 2 },
});
