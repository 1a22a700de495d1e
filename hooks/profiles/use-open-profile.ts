import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes a screen even if a profile is already open, so that Back retraces each step. */
export function useOpenProfile(): (userId: string) => void {
  const navigation = useNavigation();
  return (userId) => navigation.dispatch(StackActions.push('Profile', { userId }));
}
