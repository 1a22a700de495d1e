import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { useSavedFileStore } from '@/lib/offline/saved-files';
import { endSession, useSessionStore } from '@/lib/session/session-store';
import { buildCallSheetDocument, buildDocument } from '@/tests/support/fixtures/documents';
import { buildMyShoot, buildShoot } from '@/tests/support/fixtures/shoots';
import { pressButton } from '@/tests/support/interactions';
import { buildPage, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { emitSocketMessage, renderApp, setOnline } from '@/tests/support/render-app';

const DOCUMENTS_PATH = '/shoots/shoot-1/documents';

async function launchAndSync(path = '/') {
  mockRoute('get', '/shoots', buildPage([buildMyShoot()]));
  mockRoute('get', '/shoots/shoot-1', buildShoot({ viewer_role: 'member' }));
  const replaced = buildCallSheetDocument({
    id: 'old',
    name: 'Old.pdf',
    revision_status: 'replaced',
  });
  mockRoute(
    'get',
    DOCUMENTS_PATH,
    buildPage([buildDocument(), replaced, buildCallSheetDocument()]),
  );
  // The download then starts inside waitFor, where a store update needs no act().
  setOnline(false);
  const services = await renderApp(path);
  setOnline(true);
  await waitFor(() =>
    expect(services.fileStorage.listFiles()).toMatchObject([{ name: 'Day 3.pdf' }]),
  );
  return services;
}

/** Discards what a terminated app loses. AsyncStorage and the services keep their contents. */
async function terminateApp() {
  await screen.unmountAsync();
  useSavedFileStore.setState(useSavedFileStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
}

test('saved call sheet opens after an offline cold start', async () => {
  const services = await launchAndSync();
  const [savedFile] = services.fileStorage.listFiles();
  await terminateApp();
  setOnline(false);
  const PdfView = Platform.OS === 'ios' ? ({ uri }) => <Text>{uri}</Text> : null;
  await renderApp('/shoot/shoot-1?tab=documents', { ...services, PdfView });
  expect(await screen.findByText(/Saved offline/)).toBeOnTheScreen();

  await pressButton(/^Day 3\.pdf/);

  if (PdfView) expect(await screen.findByText(savedFile.uri)).toBeOnTheScreen();
  else expect(services.fileExport.openFile).toHaveBeenCalledWith(savedFile, 'application/pdf');
});

test('schedule and crew are fetched without opening the shoot', async () => {
  const onSchedule = mockRoute('get', '/shoots/shoot-1/schedule', buildPage([]));
  const onCrew = mockRoute('get', '/shoots/shoot-1/members', buildPage([]));

  await launchAndSync();

  await waitFor(() => expect(onSchedule).toHaveBeenCalled());
  await waitFor(() => expect(onCrew).toHaveBeenCalled());
});

test('copy of a deleted document is dropped', async () => {
  const services = await launchAndSync();
  mockRoute('get', DOCUMENTS_PATH, buildPage([]));

  emitSocketMessage(services, { type: 'document.deleted', shoot_id: 'shoot-1' });

  await waitFor(() => expect(services.fileStorage.listFiles()).toEqual([]));
});

test('copies are dropped after removal from the shoot', async () => {
  const services = await launchAndSync();
  mockRoute('get', '/shoots', buildPage([]));
  mockRefusal('get', DOCUMENTS_PATH, 403);

  emitSocketMessage(services, { type: 'membership.ended', shoot_id: 'shoot-1' });

  await waitFor(() => expect(services.fileStorage.listFiles()).toEqual([]));
});

test('archived shoot is unreadable offline after a removal that the socket missed', async () => {
  mockRoute('get', '/shoots', buildPage([buildMyShoot({ status: 'archived' })]));
  mockRoute('get', '/shoots/shoot-1', buildShoot({ viewer_role: 'member', status: 'archived' }));
  await renderApp('/shoot/shoot-1');
  await screen.findByText('About the shoot');
  await terminateApp();
  mockRoute('get', '/shoots', buildPage([]));
  await renderApp('/my-shoots');
  await screen.findByText('No shoots yet');
  await terminateApp();

  setOnline(false);
  await renderApp('/shoot/shoot-1');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('About the shoot')).toBeNull();
});

test('copies are dropped when the session ends', async () => {
  const services = await launchAndSync();

  await act(async () => endSession());

  expect(services.fileStorage.listFiles()).toEqual([]);
});

test('Settings shows the size of the saved files and clears them', async () => {
  const services = await launchAndSync('/settings');
  await screen.findByText('2 KB of 300 MB');

  await pressButton('Clear offline documents');
  await pressButton('Clear from this phone');

  expect(await screen.findByText('0 KB of 300 MB')).toBeOnTheScreen();
  expect(services.fileStorage.listFiles()).toEqual([]);
});
