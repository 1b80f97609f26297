import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { useSideInset } from '../../../components/layout/useSideInset';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { createThemedStyles, ThemeContext, useTheme } from '../../../theme/ThemeContext';
import { RADIUS, SPACING, THEMES } from '../../../theme/tokens';
import { StorageBanner } from './StorageBanner';

export const TABS = [
  { routeName: 'index', titleKey: 'titles.translate', icon: 'language' },
  { routeName: 'camera', titleKey: 'titles.camera', icon: 'camera' },
  { routeName: 'conversation', titleKey: 'titles.conversation', icon: 'chatbubbles' },
  { routeName: 'phrases', titleKey: 'titles.phrases', icon: 'albums' },
  { routeName: 'more', titleKey: 'titles.more', icon: 'ellipsis-horizontal-circle' },
] as const;

/** VoiceOver knows a tab only by the `tabbar` trait of its parent, a role that Android rejects. */
const TAB_LIST_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar(props: BottomTabBarProps): ReactNode {
  const theme = useTheme();
  const isCameraActive = props.state.routes[props.state.index].name === 'camera';
  return (
    <ThemeContext value={isCameraActive ? THEMES.dark : theme}>
      <StorageBanner />
      <TabList {...props} />
    </ThemeContext>
  );
}

function TabList({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insetStyle = { paddingBottom: insets.bottom, paddingHorizontal: useSideInset() };

  function selectTab(routeName: string): void {
    // The active tab's stack listens to this event and returns to its first screen.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="navigation" style={[styles.bar, insetStyle]}>
      <View {...TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
        {TABS.map(({ routeName, titleKey, icon }) => {
          const isActive = state.routes[state.index].name === routeName;
          const color = isActive ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(titleKey)}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(titleKey)}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              {/* Five scaled labels do not fit a phone; the system tab bars do not scale either. */}
              <AppText
                size={12}
                weight={isActive ? 600 : 500}
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
              >
                {t(titleKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.navigationBarBackground,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 560 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.navigationBarBackground,
  },
  activeIndicator: { backgroundColor: colors.accentContainer },
}));
