import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ShootTab = 'overview' | 'positions' | 'crew' | 'schedule' | 'documents';

export type TabParamList = {
  Listings: undefined;
  MyShoots: { section?: 'shoots' | 'applications' } | undefined;
  Network: undefined;
  OwnProfile: undefined;
};

export type AuthParamList = {
  Welcome: undefined;
  Registration: { email: string } | undefined;
  PasswordReset: { email: string };
  Policy: StackParamList['Policy'];
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Shoot: { shootId: string; tab?: ShootTab; date?: string };
  ShootEditor: { shootId?: string };
  PositionEditor: { shootId: string; positionId?: string };
  Listing: { positionId: string };
  InviteAccept: { token: string };
  ScheduleEntryEditor: { shootId: string; date: string; entryId?: string };
  CallRoster: { shootId: string; date: string };
  Profile: { userId: string };
  ProfileEditor: { isReelFocused?: boolean } | undefined;
  GalleryEditor: undefined;
  ProjectEditor: { projectId?: string };
  FollowList: { userId: string; relation: 'followers' | 'following' };
  Notifications: undefined;
  NotificationPrefs: undefined;
  MatchPrefs: undefined;
  Settings: undefined;
  Policy: { page: 'rules' | 'privacy' };
  EmailChange: undefined;
  PhoneChange: undefined;
  PasswordChange: undefined;
  AccountDeletion: undefined;
  BlockedUsers: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList, AuthParamList {}
  }
}
