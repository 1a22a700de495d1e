import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildShoot } from '@/tests/support/fixtures/shoots';
import { fillField, pickDateTime, pressButton } from '@/tests/support/interactions';
import { mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, setOnline } from '@/tests/support/render-app';

async function openEditor() {
  const services = await renderApp('/my-shoots');
  await pressButton('New shoot');
  return services;
}

async function submitValidDraft() {
  await fillField('Title', 'Low Tide');
  await pickDateTime('Starts', '2090-05-03');
  await pickDateTime('Ends', '2090-05-07');
  await fillField('City', 'Crozon');
  await pressButton('Save draft');
}

/** Resolves to the mock of the update request. */
async function savePastEndDate(status: 'draft' | 'published') {
  const shoot = buildShoot({ status, start_date: '2020-03-08' });
  mockRoute('get', '/shoots/shoot-1', shoot);
  const onUpdate = mockRoute('patch', '/shoots/shoot-1', shoot);
  await renderApp('/shoot/shoot-1');
  await pressButton('Shoot options');
  await pressButton('Edit shoot');
  await pickDateTime('Ends', '2020-03-19');
  await pressButton('Save');
  return onUpdate;
}

test('saving sends the entered values', async () => {
  const onCreate = mockRoute('post', '/shoots', buildShoot());
  await openEditor();

  await submitValidDraft();

  await screen.findByText('Draft saved');
  expect(onCreate.mock.lastCall[0].body).toMatchObject({
    title: 'Low Tide',
    start_date: '2090-05-03',
    end_date: '2090-05-07',
    location_city: 'Crozon',
    region: 'FR-BRE',
  });
});

test('Retry after a failed save sends the same id', async () => {
  const onFailure = mockRefusal('post', '/shoots', 503, { message: 'Server down.' });
  await openEditor();
  await submitValidDraft();
  await screen.findByText('Server down.');
  const onSuccess = mockRoute('post', '/shoots', buildShoot());

  await pressButton('Retry');

  await screen.findByText('Draft saved');
  expect(onSuccess.mock.lastCall[0].body.id).toBe(onFailure.mock.lastCall[0].body.id);
});

test('too short title shows an error under its field', async () => {
  await openEditor();

  await fillField('Title', 'A');
  await pressButton('Save draft');

  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
});

test('offline save shows a toast and keeps the input', async () => {
  await openEditor();
  setOnline(false);

  await submitValidDraft();

  expect(await screen.findByText("You're offline. Reconnect and try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Low Tide');
});

test('closing with changes asks before discarding', async () => {
  await openEditor();
  await fillField('Title', 'Low Tide');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('unsaved changes disable the swipe back', async () => {
  await openEditor();

  await fillField('Title', 'Low Tide');

  const nativeScreens = screen.root.findAll(({ type }) => type === 'RNSScreen');
  expect(nativeScreens.at(-1)).toHaveProp('gestureEnabled', false);
});

test('denied photo access offers to open Settings', async () => {
  const services = await openEditor();
  services.imagePicker.requestAccess.mockResolvedValue(false);

  await pressButton('Change cover');
  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('past end date of a published shoot is saved only after confirmation', async () => {
  const onUpdate = await savePastEndDate('published');
  expect(onUpdate).not.toHaveBeenCalled();

  await pressButton('Save and wrap');

  expect(await screen.findByText('Shoot saved')).toBeOnTheScreen();
});

test('past end date of a draft is saved at once', async () => {
  await savePastEndDate('draft');

  expect(await screen.findByText('Shoot saved')).toBeOnTheScreen();
});
