import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MainNavigator } from '@/app/navigation/main-navigator';
import { ProfileSetupScreen } from '@/app/profiles/profile-setup-screen';
import { ListingCardsSkeleton } from '@/components/listings/listing-skeletons';
import { LinkButton } from '@/components/ui/link-button';
import { type QueryState, QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useCatalogQuery } from '@/hooks/catalog/use-catalog';
import { useOwnProfileQuery } from '@/hooks/profiles/use-own-profile';
import { signOut } from '@/lib/session/sign-out';

const SetupStack = createNativeStackNavigator();

/** Loads the profile and the catalogue, which every main screen reads without a loading state. */
export function SignedInRoot() {
  const { t } = useTranslation();
  const profileQuery = useOwnProfileQuery();
  const queries: QueryState<unknown>[] = [profileQuery, useCatalogQuery()];
  const pendingQuery = queries.find((query) => query.data === undefined);

  if (pendingQuery) {
    const refetch = () => Promise.all(queries.map((query) => query.refetch()));
    return (
      <Screen>
        <TabHeader title={t('common.appName')} actions={null} />
        <View className="px-4 pt-1">
          <QueryView query={{ ...pendingQuery, refetch }} skeleton={<ListingCardsSkeleton />}>
            {() => null}
          </QueryView>
          {pendingQuery.error && <LinkButton label={t('auth.signOut')} onPress={signOut} />}
        </View>
      </Screen>
    );
  }
  if (profileQuery.data) return <MainNavigator />;
  return (
    <SetupStack.Navigator screenOptions={{ headerShown: false }}>
      <SetupStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </SetupStack.Navigator>
  );
}
