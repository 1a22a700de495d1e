import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountDeletionScreen } from '@/app/accounts/account-deletion-screen';
import { EmailChangeScreen } from '@/app/accounts/email-change-screen';
import { PasswordChangeScreen } from '@/app/accounts/password-change-screen';
import { PhoneChangeScreen } from '@/app/accounts/phone-change-screen';
import { CallRosterScreen } from '@/app/calls/call-roster-screen';
import { InviteAcceptScreen } from '@/app/invites/invite-accept-screen';
import { ListingScreen } from '@/app/listings/listing-screen';
import { MatchPrefsScreen } from '@/app/matching/match-prefs-screen';
import { BlockedUsersScreen } from '@/app/moderation/blocked-users-screen';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import { FollowListScreen } from '@/app/network/follow-list-screen';
import { NotificationPrefsScreen } from '@/app/notifications/notification-prefs-screen';
import { NotificationsScreen } from '@/app/notifications/notifications-screen';
import { PositionEditorScreen } from '@/app/positions/position-editor-screen';
import { GalleryEditorScreen } from '@/app/profiles/gallery-editor-screen';
import { ProfileEditorScreen } from '@/app/profiles/profile-editor-screen';
import { ProfileScreen } from '@/app/profiles/profile-screen';
import { ProjectEditorScreen } from '@/app/profiles/project-editor-screen';
import { ScheduleEntryEditorScreen } from '@/app/schedule/schedule-entry-editor-screen';
import { PolicyScreen } from '@/app/settings/policy-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { ShootEditorScreen } from '@/app/shoots/shoot-editor-screen';
import { ShootScreen } from '@/app/shoots/shoot-screen';
import { usePendingLink } from '@/hooks/navigation/use-pending-link';
import { SocketContext } from '@/hooks/realtime/use-socket';
import { useSocketLifecycle } from '@/hooks/realtime/use-socket-lifecycle';
import { useLanguageSync } from '@/hooks/settings/use-language-sync';
import type { StackParamList } from '@/lib/navigation/routes';

const Stack = createNativeStackNavigator<StackParamList>();

// Not a native modal, which would cover the sheets, toasts and confirmations on iOS.
const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function MainNavigator() {
  const connection = useSocketLifecycle();
  usePendingLink();
  useLanguageSync();
  return (
    <SocketContext value={connection}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Shoot" component={ShootScreen} />
        <Stack.Screen name="ShootEditor" component={ShootEditorScreen} options={FORM_OPTIONS} />
        <Stack.Screen
          name="PositionEditor"
          component={PositionEditorScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen name="Listing" component={ListingScreen} />
        <Stack.Screen name="InviteAccept" component={InviteAcceptScreen} />
        <Stack.Screen
          name="ScheduleEntryEditor"
          component={ScheduleEntryEditorScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen name="CallRoster" component={CallRosterScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="GalleryEditor" component={GalleryEditorScreen} />
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="FollowList" component={FollowListScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="NotificationPrefs" component={NotificationPrefsScreen} />
        <Stack.Screen name="MatchPrefs" component={MatchPrefsScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Policy" component={PolicyScreen} />
        <Stack.Screen name="EmailChange" component={EmailChangeScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="PhoneChange" component={PhoneChangeScreen} options={FORM_OPTIONS} />
        <Stack.Screen
          name="PasswordChange"
          component={PasswordChangeScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen
          name="AccountDeletion"
          component={AccountDeletionScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      </Stack.Navigator>
    </SocketContext>
  );
}
