import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';

const TABS = [
  { routeName: 'index', icon: 'language', title: 'shell.translateTab' },
  { routeName: 'conversation', icon: 'chatbubbles', title: 'shell.conversationTab' },
  { routeName: 'photo', icon: 'camera', title: 'shell.photoTab' },
  { routeName: 'learn', icon: 'school', title: 'shell.learnTab' },
  { routeName: 'settings', icon: 'settings', title: 'shell.settingsTab' },
] as const;

const LABEL_SIZE = 11;
/** iOS has no accessibility trait for `tablist`, and Android rejects `tabbar`. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View
      accessibilityRole={TAB_BAR_ROLE}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}
    >
      {TABS.map(({ routeName, icon, title }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? 'text' : 'textHint';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(title)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {/* Android drops the radius of a flattened view that later gains a background. */}
            <View collapsable={false} style={[styles.indicator, isSelected && styles.selected]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <AppText variant="caption" fixedSize={LABEL_SIZE} weight="700" color={color}>
              {t(title)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, backgroundColor: colors.page },
  // Tabs start from their content's width, so that a long label never wraps.
  tab: { flexGrow: 1, minWidth: 62, alignItems: 'center', gap: 2, paddingTop: 6 },
  indicator: { paddingHorizontal: SPACING.lg, paddingVertical: 3, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.accentTint },
}));
