/**
 * Opens the screen of a link or of a tapped notification. The container's `linking` prop would
 * replay the launch URL each time the container remounts, after Start and after an erase.
 */
import type { NavigationContainerRef } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import type { NotificationFamily } from '../domain/model';
import { useAppStore } from '../hooks/useAppStore';
import type { RootRouteParams } from './routeTypes';

type Destination = 'Today' | 'Tracking' | 'Craving';

/** Today holds the card that answers a setup reminder. */
const TAP_DESTINATIONS: Record<NotificationFamily, Destination> = {
  setup: 'Today',
  feedback: 'Tracking',
  encouragement: 'Today',
};

const LINK_DESTINATIONS: Partial<Record<string, Destination>> = {
  'calando://today': 'Today',
  'calando://craving': 'Craving',
};

/** Ignores the case, a trailing slash, the query and the fragment. */
function findLinkDestination(url: string): Destination | undefined {
  return LINK_DESTINATIONS[url.toLowerCase().replace(/\/?([?#].*)?$/, '')];
}

export function useExternalNavigation(navigation: NavigationContainerRef<RootRouteParams>): void {
  const store = useAppStore();

  useEffect(() => {
    const { scheduler, device } = store.services;

    /** True for a craving without an outcome, which leaving its screen would discard. */
    function isCravingRunning(): boolean {
      const route = navigation.getCurrentRoute();
      return route?.name === 'Craving' && !route.params?.hasResisted;
    }

    function openDestination(destination: Destination | undefined): void {
      if (!destination || store.getState().profile === null || isCravingRunning()) {
        return;
      }
      if (destination === 'Craving') {
        navigation.navigate('Craving', { hasResisted: false });
      } else {
        navigation.navigate('Tabs', { screen: destination }, { pop: true });
      }
      // Today hides the splash screen once it has loaded, which it does not do under another tab.
      if (destination === 'Tracking') {
        device.hideSplashScreen();
      }
    }

    function openLink(url: string | null): void {
      Linking.clearInitialURL();
      openDestination(findLinkDestination(url ?? ''));
    }

    openLink(Linking.getLinkingURL());
    const linkSubscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    const unsubscribeFromTaps = scheduler.subscribeToTaps((family) =>
      openDestination(TAP_DESTINATIONS[family]),
    );
    return () => {
      linkSubscription.remove();
      unsubscribeFromTaps();
    };
  }, [store, navigation]);
}
