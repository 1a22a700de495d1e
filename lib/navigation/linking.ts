import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';

import type { StackParamList } from '@/lib/navigation/routes';

// The server builds the same paths in crewlight/core/links.py.
const PATH_CONFIG: LinkingOptions<StackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Listings: 'listings',
        MyShoots: 'my-shoots',
        Network: 'network',
        OwnProfile: 'profile',
      },
    },
    InviteAccept: 'invite/:token',
    Listing: 'listing/:positionId',
    MatchPrefs: 'settings/matching',
    NotificationPrefs: 'settings/notifications',
    Notifications: 'notifications',
    Profile: 'profile/:userId',
    Settings: 'settings',
    Shoot: 'shoot/:shootId',
  },
};

// Matches crewlight://, https://host/ and Expo Go's exp://host/--/.
const URL_PREFIX = /^crewlight:\/+|^\w+:\/\/[^/]+\/?(--\/)?/i;

export function extractAppPath(url: string): string {
  return url.replace(URL_PREFIX, '/');
}

/** Returns undefined if `path` names no screen. */
export function buildNavigationAction(path: string): NavigationAction | undefined {
  const state = getStateFromPath(path, PATH_CONFIG);
  return state && getActionFromState(state, PATH_CONFIG);
}
