import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOwnProfile } from '@/hooks/profiles/use-own-profile';
import type { CrewMember, MemberUpdate, ShootDetail } from '@/lib/api/generated/api.schemas';
import { removeMember, updateMember } from '@/lib/api/generated/crew';
import { showSuccessToast } from '@/lib/feedback/toast-store';
import { invalidateKeys } from '@/lib/query/query-client';
import { buildShootKey, queryKeys } from '@/lib/query/query-keys';

const { listings, myApplications, myCalls, myShoots } = queryKeys;

export function useUpdateMember(
  shootId: string,
  memberId: string,
): UseMutationResult<CrewMember, Error, MemberUpdate> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateMember(shootId, memberId, changes),
    // Quick successive changes reach the server in order.
    scope: { id: `member:${shootId}:${memberId}` },
    onSuccess: (updatedMember) => {
      const crewKey = buildShootKey(shootId, 'crew');
      queryClient.setQueryData<CrewMember[]>(crewKey, (crew) =>
        crew?.map((member) => (member.id === memberId ? updatedMember : member)),
      );
      void invalidateKeys(queryClient, [crewKey, buildShootKey(shootId, 'calls'), myShoots]);
      showSuccessToast(t('crew.member.saved'));
    },
  });
}

export function useRemoveMember(
  shootId: string,
  member: CrewMember,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeMember(shootId, member.id),
    onSuccess: () => {
      showSuccessToast(t('crew.remove.done', { name: member.display_name }));
      return invalidateKeys(queryClient, [buildShootKey(shootId)]);
    },
  });
}

export function useLeaveShoot(shoot: ShootDetail): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { id: ownUserId } = useOwnProfile();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeMember(shoot.id, ownUserId),
    onSuccess: () => {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'MyShoots' }));
      // A reset drops the crew's contact details; an invalidation would keep them readable offline.
      void queryClient.resetQueries({ queryKey: buildShootKey(shoot.id) });
      void invalidateKeys(queryClient, [listings, myApplications, myCalls, myShoots]);
      showSuccessToast(t('crew.leave.done', { title: shoot.title }));
    },
  });
}
