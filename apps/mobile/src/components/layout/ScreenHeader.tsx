import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Actions at the right edge. */
  children?: ReactNode;
}

/** The bar of a pushed screen: back, a centred title and actions. */
export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);

  return (
    <View style={styles.header}>
      <View style={[styles.back, { width: actionsWidth }]}>
        <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
      </View>
      <AppText
        role="heading"
        variant="rowTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions} onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  // Mirrors the width of the actions to centre the title, and gives that space up to a long title.
  back: { minWidth: MIN_TOUCH_SIZE, flexShrink: 1000, alignItems: 'flex-start' },
  title: { flexGrow: 1, flexShrink: 1, fontSize: 17, textAlign: 'center' },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
