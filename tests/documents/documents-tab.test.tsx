import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import type { ShootDocument } from '@/lib/api/generated/api.schemas';
import {
  buildCallSheetDocument,
  buildDocument,
  buildPhotoDocument,
} from '@/tests/support/fixtures/documents';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { pickDateTime, pressButton, pressControl } from '@/tests/support/interactions';
import { buildPage, mockPendingRoute, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, setOnline } from '@/tests/support/render-app';

async function openDocuments(documents: ShootDocument[] = [], viewerRole = 'editor') {
  mockRoute('get', '/shoots/shoot-1', buildShoot({ viewer_role: viewerRole }));
  mockRoute('get', '/shoots/shoot-1/documents', buildPage(documents));
  const services = await renderApp('/shoot/shoot-1?tab=documents');
  await screen.findByRole('radio', { name: 'All' });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return services;
}

async function pickFile(name = 'Risk assessment.pdf') {
  const { documentPicker } = await openDocuments([buildDocument()]);
  documentPicker.pickDocuments.mockResolvedValue([
    { uri: 'file:///picked', name, sizeBytes: 4, formPart: new Blob(['%PDF']) },
  ]);
  await pressButton('Add document');
  await pressButton('Choose from Files');
}

/** Holds the response to POST /files until the returned function is called. */
function deferFileResponse() {
  const sendResponse = mockPendingRoute('post', '/files');
  return () => sendResponse(HttpResponse.json({ id: 'file-1' }));
}

test('category chip hides the other categories', async () => {
  await openDocuments([buildDocument(), buildCallSheetDocument()]);

  await pressControl('radio', 'Call sheets');

  expect(await screen.findByText('Day 3.pdf')).toBeOnTheScreen();
  expect(screen.queryByText('Harbour permit.pdf')).toBeNull();
});

test('call sheet that predates a schedule change is not labelled Current', async () => {
  await openDocuments([buildCallSheetDocument({ is_outdated: true })]);

  expect(screen.getByText('Schedule changed')).toBeOnTheScreen();
  expect(screen.queryByText('Current')).toBeNull();
});

test('member is offered neither upload nor deletion', async () => {
  await openDocuments([buildDocument()], 'member');
  expect(screen.queryByRole('button', { name: 'Add document' })).toBeNull();

  await pressButton('Options for Harbour permit.pdf');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete document' })).toBeNull();
});

test('owner deletes a document after confirmation', async () => {
  await openDocuments([buildDocument()], 'owner');
  mockRoute('delete', '/documents/document-1');
  mockRoute('get', '/shoots/shoot-1/documents', buildPage([]));

  await pressButton('Options for Harbour permit.pdf');
  await pressButton('Delete document');
  await pressButton('Delete');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('opening an unsaved document offline says that it is not on the phone', async () => {
  await openDocuments([buildDocument()]);
  setOnline(false);

  await pressButton(/^Harbour permit/);

  expect(await screen.findByText(/isn't saved on this phone/)).toBeOnTheScreen();
});

test('photo viewer shares the original of the photo on screen', async () => {
  const { fileExport } = await openDocuments(['beach', 'tower'].map(buildPhotoDocument));
  await pressButton('beach.jpg');
  await pressButton('Next photo');

  await pressButton('Share');

  const expectedFile = expect.objectContaining({ key: 'shoot-1_tower_original' });
  await waitFor(() =>
    expect(fileExport.shareFile).toHaveBeenCalledWith(expectedFile, 'image/jpeg'),
  );
});

test('call sheet is uploaded with its shoot day', async () => {
  mockRoute('post', '/files', { id: 'file-1' });
  const onCreate = mockRoute('post', '/documents', buildCallSheetDocument());
  await pickFile('FDS jour 3.pdf');
  await pickDateTime('Shoot day', '2090-03-10');

  await pressButton('Upload');

  await screen.findByText('Day 3.pdf shared with the crew');
  expect(onCreate.mock.lastCall[0].body).toMatchObject({
    file_id: 'file-1',
    name: 'FDS jour 3.pdf',
    category: 'call_sheet',
    shoot_date: '2090-03-10',
  });
});

test('Retry repeats the same create request without a second file upload', async () => {
  const onUpload = mockRoute('post', '/files', { id: 'file-1' });
  const onFailedCreate = mockRefusal('post', '/documents', 503);
  await pickFile();
  await pressButton('Upload');
  await screen.findByText('Refused.');
  const onCreate = mockRoute('post', '/documents', buildDocument());

  await pressButton('Retry upload of Risk assessment.pdf');

  await screen.findByText(/shared with the crew/);
  expect(onCreate.mock.calls).toEqual(onFailedCreate.mock.calls);
  expect(onUpload).toHaveBeenCalledTimes(1);
});

test('upload finishes while another tab is open', async () => {
  const sendFileResponse = deferFileResponse();
  mockRoute('post', '/documents', buildDocument());
  await pickFile();
  await pressButton('Upload');

  await pressControl('tab', 'Overview');
  sendFileResponse();

  expect(await screen.findByText(/shared with the crew/)).toBeOnTheScreen();
});

test('cancelled upload creates no document', async () => {
  const sendFileResponse = deferFileResponse();
  const onCreate = mockRoute('post', '/documents', buildDocument());
  await pickFile();
  await pressButton('Upload');

  await pressButton('Cancel upload of Risk assessment.pdf');
  sendFileResponse();

  // Uploads run in order, so the end of a second one proves that the first has ended.
  await pressButton('Add document');
  await pressButton('Choose from Files');
  await pressButton('Upload');
  await screen.findByText(/shared with the crew/);
  expect(onCreate).toHaveBeenCalledTimes(1);
});

test('offline upload shows a toast and keeps the form', async () => {
  await pickFile();
  setOnline(false);

  await pressButton('Upload');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Risk assessment.pdf');
});
