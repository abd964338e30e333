import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createThemedStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

interface TabStripProps<T> {
  tabs: { value: T; label: string; hasError?: boolean }[];
  value: T;
  onChange: (value: T) => void;
}

/** Underlined tabs across the screen, which scroll when their labels do not fit. */
export function TabStrip<T extends string>({ tabs, value, onChange }: TabStripProps<T>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.strip}>
      <View style={styles.baseline} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ value: tabValue, label, hasError }) => (
            <Touchable
              key={tabValue}
              role="tab"
              aria-selected={tabValue === value}
              aria-label={hasError ? t('common.needsAttention', { label }) : label}
              onPress={() => onChange(tabValue)}
              style={[styles.tab, tabValue === value && styles.selected]}
            >
              <AppText
                variant="bodyStrong"
                color={tabValue === value ? 'accent' : 'textMuted'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {label}
              </AppText>
              {hasError && <View style={styles.errorDot} />}
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { backgroundColor: colors.background },
  baseline: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
  errorDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.danger },
}));
