import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { useCatalog } from '@/hooks/catalog/use-catalog';
import { useOpenProfile } from '@/hooks/profiles/use-open-profile';
import type { UserSummary } from '@/lib/api/generated/api.schemas';
import { joinDetails } from '@/lib/format/text';

interface UserRowProps {
  user: UserSummary;
  /** Follows the main trade. Defaults to the user's city. */
  detail?: string | null;
  hasChevron?: boolean;
}

/** Opens the user's profile. */
export function UserRow({ user, detail = user.city, hasChevron = true }: UserRowProps) {
  const openProfile = useOpenProfile();
  const { getTradeLabel } = useCatalog();
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.display_name}
      subtitle={joinDetails(user.trades.map(getTradeLabel)[0], detail)}
      trailing={hasChevron ? undefined : null}
      onPress={() => openProfile(user.id)}
    />
  );
}
