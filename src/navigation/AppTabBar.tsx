import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppIcon } from '../components/common/AppIcon';
import { AppText } from '../components/common/AppText';
import { PressableControl } from '../components/common/PressableControl';
import { CONTENT_COLUMN, SPACING_SCALE } from '../constants/layout';
import { FIXED_SHAPE_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { TabRouteParams } from './routeTypes';

const TAB_ITEMS = {
  Today: { labelKey: 'today', icon: 'sunny' },
  Tracking: { labelKey: 'tracking', icon: 'stats-chart' },
  Insights: { labelKey: 'insights', icon: 'sparkles' },
  Profile: { labelKey: 'profile', icon: 'person' },
} as const;

/** iOS has no accessibility trait for `tab`, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The default bar has a fixed height, which clips this font and large text. */
export function AppTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" testID="tabBar" style={styles.tabs}>
        {state.routes.map((route, routeIndex) => {
          const { labelKey, icon } = TAB_ITEMS[route.name as keyof TabRouteParams];
          const label = t(`common.tabs.${labelKey}`);
          const isSelected = routeIndex === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <PressableControl
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityLabel={label}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
              style={styles.tab}
            >
              <AppIcon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
              <AppText preset="micro" color={color} maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                {label}
              </AppText>
            </PressableControl>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING_SCALE.sm },
}));
