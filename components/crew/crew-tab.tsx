import { useState } from 'react';

import { CrewList } from '@/components/crew/crew-list';
import { MemberSheet } from '@/components/crew/member-sheet';
import { InviteSheet } from '@/components/invites/invite-sheet';
import { useCrew } from '@/hooks/crew/use-crew';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';
import { canManageShoot, canRecruitCrew } from '@/lib/shoots/permissions';

export function CrewTab({ shoot }: { shoot: ShootDetail }) {
  const query = useCrew(shoot.id);
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = query.data?.find(({ id }) => id === selectedMemberId);
  // Otherwise the sheet of a member who is gone would reopen when they rejoin.
  if (selectedMemberId !== null && !selectedMember) setSelectedMemberId(null);

  const canInvite = canRecruitCrew(shoot);

  return (
    <>
      <CrewList
        query={query}
        memberCount={shoot.member_count}
        onMemberPress={canManageShoot(shoot) ? setSelectedMemberId : undefined}
        onInvite={canInvite ? () => setIsInviteSheetOpen(true) : undefined}
      />
      {canInvite && isInviteSheetOpen && (
        <InviteSheet shoot={shoot} onClose={() => setIsInviteSheetOpen(false)} />
      )}
      {selectedMember && (
        <MemberSheet
          shoot={shoot}
          member={selectedMember}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </>
  );
}
