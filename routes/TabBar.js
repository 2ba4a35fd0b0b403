import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { SosButton } from '../components/sos/SosButton.js';
import { ConnectionPill } from '../components/status/ConnectionPill.js';
import { useIsWide } from '../components/ui/useIsWide.js';
import { useServiceState } from '../global/servicesContext.js';
import { colors, radii, shadows, sizes, spacing } from '../global/theme.js';
import { TabButton } from './TabButton.js';

const ICONS_BY_ROUTE_NAME = {
  Trips: { icon: 'bag-personal-outline', selectedIcon: 'bag-personal' },
  Live: { icon: 'radar', selectedIcon: 'radar' },
  Alerts: { icon: 'bell-outline', selectedIcon: 'bell' },
  Settings: { icon: 'cog-outline', selectedIcon: 'cog' },
};

export function TabBar({ state, navigation, insets }) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const hasCurrentTrip = useServiceState('trips', ({ currentTripId }) => currentTripId !== null);
  const openAlertCount = useServiceState('alerts', ({ openAlerts }) => openAlerts.length);
  const isWide = useIsWide();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        isWide && styles.wideBar,
        {
          paddingRight: Math.max(insets.right, spacing.lg),
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <LinearGradient
        colors={[colors.transparentSurface, colors.surface]}
        locations={[0, 0.45]}
        style={styles.scrim}
      />
      <ConnectionPill />
      <View style={styles.row}>
        <View role="tablist" style={styles.pill}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              label={route.name}
              {...ICONS_BY_ROUTE_NAME[route.name]}
              badgeCount={route.name === 'Alerts' ? openAlertCount : 0}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
        {hasCurrentTrip && <SosButton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '100%',
    paddingLeft: spacing.lg,
    pointerEvents: 'box-none',
  },
  // The right half is clear of a hinge.
  wideBar: { width: '50%', minWidth: 320 },
  scrim: {
    position: 'absolute',
    top: -spacing.lg,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    flex: 1,
    maxWidth: 320,
    minHeight: sizes.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    ...shadows.floating,
  },
});
