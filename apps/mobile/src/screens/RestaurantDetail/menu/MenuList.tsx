import { findGlossaryEntry, getLocalizedText, type MenuItem } from '@kerasma/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../theme';
import { getAlternateName } from '../getAlternateName';

/** A longer menu is collapsed. The gap between the two counts keeps the button from hiding only a dish or two. */
const MAX_UNCOLLAPSED_ITEM_COUNT = 12;
const COLLAPSED_ITEM_COUNT = 8;

/** Keeps the editor's order, and moves each item up to the first one of its section. */
function orderBySection(menu: MenuItem[]): MenuItem[] {
  const sections = [...new Set(menu.map(item => item.section))];
  return sections.flatMap(section => menu.filter(item => item.section === section));
}

export function MenuList({ menu }: { menu: MenuItem[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && menu.length > MAX_UNCOLLAPSED_ITEM_COUNT;
  const items = orderBySection(menu).slice(0, isCollapsed ? COLLAPSED_ITEM_COUNT : undefined);

  return (
    <View style={styles.list}>
      {items.map((item, index) => {
        const startsSection = item.section !== items[index - 1]?.section;
        const title = startsSection && getLocalizedText(language, item.section, item.sectionGreek);
        return (
          <View key={index} style={[styles.item, startsSection && index > 0 && styles.sectionStart]}>
            {!!title && (
              <AppText role="heading" variant="captionStrong" color="textMuted">
                {title}
              </AppText>
            )}
            <MenuItemRow item={item} />
          </View>
        );
      })}
      {isCollapsed && (
        <Button
          isCompact
          variant="neutral"
          label={t('detail.menu.showAll', { total: menu.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

function MenuItemRow({ item }: { item: MenuItem }): ReactElement {
  const language = useLanguage();
  const { formatName, formatPrice } = useFormatters();
  const alternateName = getAlternateName(item, language);
  const entry = findGlossaryEntry(item);

  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <View style={styles.names}>
          <AppText variant="bodyStrong" style={styles.name}>
            {formatName(item)}
          </AppText>
          {!!alternateName && (
            <AppText variant="caption" color="textMuted" style={styles.name}>
              {alternateName}
            </AppText>
          )}
        </View>
        {item.priceEur !== undefined && <AppText variant="bodyStrong">{formatPrice(item.priceEur)}</AppText>}
      </View>
      {entry && (
        <AppText variant="caption" color="textMuted">
          {getLocalizedText(language, entry.description, entry.descriptionGreek)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  item: { gap: SPACING.sm },
  sectionStart: { marginTop: SPACING.xs },
  row: { gap: 2 },
  line: { flexDirection: 'row', gap: SPACING.md },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { flexShrink: 1 },
});
