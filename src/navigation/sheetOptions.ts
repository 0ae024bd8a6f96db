import type { StackNavigationOptions } from '@react-navigation/stack';
import { SCRIM_COLOR } from '../constants/colors';

/** For a route that renders a `BottomSheet`. React Native's `Modal` would cover the toast. */
export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  // The sheet has its own drag gesture, which leaves its content free to scroll.
  gestureEnabled: false,
  cardStyleInterpolator: ({ current, layouts }) => {
    const translateY = current.progress.interpolate({
      inputRange: [0, 1],
      outputRange: [layouts.screen.height, 0],
      extrapolate: 'clamp',
    });
    return {
      overlayStyle: { backgroundColor: SCRIM_COLOR, opacity: current.progress },
      cardStyle: { transform: [{ translateY }] },
    };
  },
};
