import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplySheet } from '@/components/listings/apply-sheet';
import { DayRate } from '@/components/listings/day-rate';
import { Button } from '@/components/ui/button';
import { ActionBar } from '@/components/ui/screen';
import { useIsOnline } from '@/hooks/query/use-is-online';
import type { ApplicationStatus } from '@/lib/api/generated/api.schemas';
import { showToast } from '@/lib/feedback/toast-store';
import type { ListingContent } from '@/lib/listings/listing';

export function ListingActionBar({ listing, detail }: ListingContent) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isApplying, setIsApplying] = useState(false);

  function startApplication(): void {
    if (isOnline) setIsApplying(true);
    else showToast({ message: t('listings.apply.offline'), icon: 'cloud-offline-outline' });
  }

  return (
    <ActionBar>
      <View className="flex-row items-center gap-4">
        <DayRate listing={listing} variant="action-bar" />
        <View className="flex-1">
          <PrimaryAction
            listing={listing}
            detail={detail}
            isLoading={isApplying && isOnline && !detail}
            onApply={startApplication}
          />
        </View>
      </View>
      {isApplying && detail?.owner && (
        <ApplySheet listing={detail} owner={detail.owner} onClose={() => setIsApplying(false)} />
      )}
    </ActionBar>
  );
}

interface PrimaryActionProps extends ListingContent {
  isLoading: boolean;
  onApply: () => void;
}

function PrimaryAction({ listing, detail, isLoading, onApply }: PrimaryActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (listing.application_status) return <AppliedButton status={listing.application_status} />;
  if (detail?.is_owner) {
    return (
      <Button
        label={t('listings.detail.seeApplicants')}
        onPress={() =>
          navigation.navigate(
            'Shoot',
            { shootId: listing.shoot_id, tab: 'positions' },
            { pop: true },
          )
        }
      />
    );
  }
  if (detail && !detail.is_listed) {
    return (
      <Button isDisabled variant="secondary" label={t('listings.apply.closed')} onPress={onApply} />
    );
  }
  return <Button label={t('listings.apply.action')} isLoading={isLoading} onPress={onApply} />;
}

function AppliedButton({ status }: { status: ApplicationStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openMyApplications(): void {
    const tab = { screen: 'MyShoots', params: { section: 'applications' } } as const;
    navigation.navigate('Tabs', tab, { pop: true });
  }

  return (
    <Button
      variant="secondary"
      label={t(`listings.apply.statuses.${status}`)}
      onPress={() =>
        showToast({
          icon: 'information-circle-outline',
          message: t('listings.apply.alreadyApplied'),
          action: { label: t('listings.apply.seeApplications'), onPress: openMyApplications },
        })
      }
    />
  );
}
