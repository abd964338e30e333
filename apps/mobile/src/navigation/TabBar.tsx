import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/Icon';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { createThemedStyles, RADII, SPACING, useTheme, type IconName } from '../theme';
import type { TabParamList } from './routes';

const TABS = {
  DiscoverTab: { icon: 'compass', labelKey: 'discover' },
  SearchTab: { icon: 'search', labelKey: 'search' },
  FavouritesTab: { icon: 'heart', labelKey: 'favourites' },
  EditorTab: { icon: 'editor', labelKey: 'editor' },
  MoreTab: { icon: 'more', labelKey: 'more' },
} as const satisfies Record<keyof TabParamList, { icon: IconName; labelKey: string }>;

/** A frosted bar that content scrolls under. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { Blur } = useDeviceServices().components;
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Blur colorScheme={colorScheme} />
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (index !== state.index) navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, labelKey } = TABS[name];
  const label = t(`common.tabs.${labelKey}`);
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('common.tabWithCount', { label, count: badgeCount }) : label}
      // iOS shows the label enlarged on a long press, as the system's tab bar does with large text.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </AppText>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tab" color="white" maxFontSizeMultiplier={1}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, height: 54, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  badge: {
    position: 'absolute',
    top: 3,
    left: '50%',
    minWidth: 18,
    marginLeft: 6,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerFill,
  },
}));
