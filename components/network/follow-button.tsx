import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useToggleFollow } from '@/hooks/network/use-toggle-follow';
import type { NetworkUser, Profile } from '@/lib/api/generated/api.schemas';

export function FollowButton({ user }: { user: Profile }) {
  const { t } = useTranslation();
  const toggleFollow = useToggleFollow();
  return (
    <Button
      variant={user.is_followed ? 'secondary' : 'primary'}
      icon={user.is_followed ? 'person-remove-outline' : 'person-add-outline'}
      label={t(user.is_followed ? 'network.unfollow' : 'network.follow')}
      onPress={() => toggleFollow(user)}
    />
  );
}

/** The form for lists, whose label names the user. */
export function FollowIconButton({ user }: { user: NetworkUser }) {
  const { t } = useTranslation();
  const toggleFollow = useToggleFollow();
  return (
    <IconButton
      variant={user.is_followed ? 'muted' : 'outlined'}
      icon={user.is_followed ? 'checkmark' : 'person-add-outline'}
      label={t(user.is_followed ? 'network.unfollowUser' : 'network.followUser', {
        name: user.display_name,
      })}
      onPress={() => toggleFollow(user)}
    />
  );
}
