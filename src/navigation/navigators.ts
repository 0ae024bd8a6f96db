import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createStackNavigator,
  type StackCardStyleInterpolator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { SCRIM_COLOR } from '../constants/colors';
import type { RootRouteParams, TabRouteParams } from './routeTypes';

export const Stack = createStackNavigator<RootRouteParams>();
export const Tab = createBottomTabNavigator<TabRouteParams>();

type RootStack = typeof Stack;

// Types `useNavigation()` without a type argument.
declare module '@react-navigation/native' {
  interface RootNavigator extends RootStack {}
}

const interpolateSheetStyle: StackCardStyleInterpolator = ({ current, layouts }) => ({
  overlayStyle: { backgroundColor: SCRIM_COLOR, opacity: current.progress },
  cardStyle: {
    transform: [
      {
        translateY: current.progress.interpolate({
          inputRange: [0, 1],
          outputRange: [layouts.screen.height, 0],
          extrapolate: 'clamp',
        }),
      },
    ],
  },
});

/** For a route that renders a `BottomSheet`. React Native's `Modal` would cover the toast. */
export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  cardStyleInterpolator: interpolateSheetStyle,
  gestureEnabled: false,
};
