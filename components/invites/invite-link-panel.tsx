import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { PALETTES } from '@/constants/theme';
import { useRevokeInviteLink } from '@/hooks/invites/use-invite-link';
import type { InviteLink } from '@/lib/api/generated/api.schemas';
import { useServices } from '@/lib/device/services';
import { requestConfirmation } from '@/lib/feedback/confirmation-store';
import { showErrorToast, showSuccessToast } from '@/lib/feedback/toast-store';
import { formatDate } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

const QR_CODE_SIZE = 168;

export function InviteLinkPanel({ link, shootTitle }: { link: InviteLink; shootTitle: string }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const revocation = useRevokeInviteLink(link);

  function copyLink(): void {
    setStringAsync(link.url).then(() => showSuccessToast(t('invites.link.copied')), showErrorToast);
  }

  function shareLink(): void {
    const message = t('invites.link.shareMessage', { title: shootTitle, url: link.url });
    sharing.shareText(message).catch(showErrorToast);
  }

  function confirmRevocation(): void {
    requestConfirmation({
      title: t('invites.revoke.title'),
      message: t('invites.revoke.message'),
      confirmLabel: t('invites.revoke.confirm'),
      isDestructive: true,
      onConfirm: revocation.mutate,
    });
  }

  return (
    <>
      {/* Dark on white in both themes, because some scanners cannot read an inverted code. */}
      <View
        accessible
        role="img"
        aria-label={t('invites.link.qrCode')}
        className="self-center rounded-card border border-outline bg-white p-5"
      >
        <QRCode value={link.url} size={QR_CODE_SIZE} color={PALETTES.light.content} />
      </View>
      <Text variant="small" color="content-muted" className="text-center">
        {joinDetails(
          t('invites.link.expiry', { date: formatDate(link.expires_at, 'd MMMM') }),
          t('invites.link.useCount', { count: link.use_count }),
        )}
      </Text>
      <Pressable
        role="button"
        aria-label={t('invites.link.copy')}
        onPress={copyLink}
        className="min-h-12 flex-row items-center gap-3 rounded-control border border-outline bg-surface px-3.5 active:opacity-70"
      >
        <Text numberOfLines={1} className="flex-1">
          {link.url.replace(/^https:\/\//, '')}
        </Text>
        <Icon name="copy-outline" />
      </Pressable>
      <View className="gap-1">
        <Button icon="share-outline" label={t('invites.link.share')} onPress={shareLink} />
        <Button
          variant="plain-destructive"
          label={t('invites.revoke.action')}
          isLoading={revocation.isPending}
          onPress={confirmRevocation}
        />
      </View>
    </>
  );
}

export function InviteLinkSkeleton() {
  return (
    <View className="gap-3 pb-14">
      <SkeletonBlock className="size-[210px] self-center rounded-card" />
      <SkeletonBlock className="h-[18px] w-3/5 self-center" />
      <SkeletonBlock className="h-12 rounded-control" />
      <SkeletonBlock className="h-[52px] rounded-control" />
    </View>
  );
}
