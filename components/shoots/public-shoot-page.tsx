import { PublicPositionList } from '@/components/positions/public-position-list';
import { ShootAbout } from '@/components/shoots/shoot-about';
import { ShootCoverHeader } from '@/components/shoots/shoot-cover-header';
import { ShootScrollView } from '@/components/shoots/shoot-scroll-view';
import { Screen } from '@/components/ui/screen';
import type { ShootDetail } from '@/lib/api/generated/api.schemas';

export function PublicShootPage({ shoot }: { shoot: ShootDetail }) {
  return (
    <Screen isEdgeToEdge>
      <ShootCoverHeader shoot={shoot} />
      <ShootScrollView shootId={shoot.id}>
        <ShootAbout shoot={shoot} />
        <PublicPositionList shoot={shoot} />
      </ShootScrollView>
    </Screen>
  );
}
