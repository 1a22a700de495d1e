import { useCallDays, useUpcomingCalls } from '@/hooks/calls/use-calls';
import { useCrew } from '@/hooks/crew/use-crew';
import { useDocumentSync } from '@/hooks/offline/use-document-sync';
import { useFormerShootCleanup } from '@/hooks/offline/use-former-shoot-cleanup';
import {
  useSavedFileCleanup,
  useShootIdsWithSavedFiles,
} from '@/hooks/offline/use-saved-file-cleanup';
import { useSyncedShootIds } from '@/hooks/offline/use-synced-shoot-ids';
import { useShootRoom } from '@/hooks/realtime/use-socket';
import { useSchedule } from '@/hooks/schedule/use-schedule';
import { useMyShoots, useShoot } from '@/hooks/shoots/use-shoots';

/** A mounted query refetches on every event, reconnection and foregrounding, and is persisted. */
function ShootSync({ shootId }: { shootId: string }) {
  useShootRoom(shootId);
  useShoot(shootId);
  useSchedule(shootId);
  useCrew(shootId);
  useCallDays(shootId);
  useUpcomingCalls();
  useDocumentSync(shootId);
  return null;
}

function SavedFileCleanup({ shootId }: { shootId: string }) {
  useSavedFileCleanup(shootId);
  return null;
}

/** Keeps on the phone what the user needs with no signal, and drops what they may no longer see. */
export function OfflineSync() {
  useMyShoots();
  useFormerShootCleanup();
  const syncedShootIds = useSyncedShootIds();
  const shootIdsWithFiles = useShootIdsWithSavedFiles();
  return (
    <>
      {syncedShootIds.map((shootId) => (
        <ShootSync key={shootId} shootId={shootId} />
      ))}
      {shootIdsWithFiles.map((shootId) => (
        <SavedFileCleanup key={shootId} shootId={shootId} />
      ))}
    </>
  );
}
