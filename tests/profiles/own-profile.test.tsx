import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import {
  buildCvEntry,
  buildGalleryPhoto,
  buildManualProject,
  buildOwnProfile,
  buildReel,
} from '@/tests/support/fixtures/profiles';
import { fillField, pressButton, pressControl } from '@/tests/support/interactions';
import { mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, setOnline } from '@/tests/support/render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const PHOTO_FILE = {
  uri: 'file:///set.jpg',
  name: 'set.jpg',
  sizeBytes: 4,
  formPart: new Blob(['jpeg']),
};

function mockOwnProfile(overrides) {
  mockRoute('get', '/users/me', buildOwnProfile(overrides));
}

function openProfile(overrides = {}) {
  mockOwnProfile(overrides);
  return renderApp('/profile');
}

async function typeBio() {
  await openProfile();
  await pressButton('Edit');
  await fillField('Bio', 'Night exteriors.');
}

test('reel plays in the in-app browser', async () => {
  const reel = buildReel();
  await openProfile({ demo_reel: reel });

  await pressControl('link', 'Demo reel · Vimeo');

  expect(openBrowserAsync).toHaveBeenCalledWith(reel.url);
});

test('saving sends only the edited fields', async () => {
  const onUpdate = mockRoute('patch', '/users/me', buildOwnProfile());
  await typeBio();

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(onUpdate.mock.lastCall[0].body).toEqual({ bio: 'Night exteriors.' });
});

test('draft that could not be saved offline survives a restart', async () => {
  await typeBio();
  setOnline(false);
  await pressButton('Save');
  await screen.findByText("You're offline. Reconnect and try again.");

  await screen.unmountAsync();
  await renderApp('/profile');
  await pressButton('Edit');

  expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Night exteriors.');
});

test('saving deletes the draft', async () => {
  mockRoute('patch', '/users/me', buildOwnProfile());
  await typeBio();
  mockOwnProfile({ bio: 'Stored on the server.' });
  await pressButton('Save');
  await screen.findByText('Profile saved');

  await pressButton('Edit');

  expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Stored on the server.');
});

test('Start over replaces a restored draft with the saved profile', async () => {
  await typeBio();
  await pressButton('Close');
  await pressButton('Edit');

  await pressButton('Start over');
  await pressButton('Discard');

  expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('');
  expect(screen.queryByText('Draft kept')).not.toBeOnTheScreen();
});

test('new project defaults to the main trade as its role', async () => {
  const onCreate = mockRoute('post', '/users/me/projects', buildManualProject());
  await openProfile();
  await pressButton(/Add a past project/);

  await fillField('Title', 'Ferry');
  await fillField('Year', '2024 ');
  await pressButton('Save');

  await screen.findByText('Project saved');
  expect(onCreate.mock.lastCall[0].body).toMatchObject({
    title: 'Ferry',
    year: 2024,
    role: 'Gaffer',
  });
});

test('holder hides a CV entry from its menu', async () => {
  const onUpdate = mockRoute('patch', '/users/me/cv-entries/entry-1');
  await openProfile({ cv_entries: [buildCvEntry()] });
  await pressButton(/Winter Pasture/);
  mockOwnProfile({ cv_entries: [buildCvEntry({ is_hidden: true })] });

  await pressButton('Hide from my profile');

  await screen.findByText('CV updated');
  expect(onUpdate.mock.lastCall[0].body).toEqual({ is_hidden: true });
  expect(await screen.findByText('Hidden')).toBeOnTheScreen();
});

test('moving a photo later sends its next index', async () => {
  const onUpdate = mockRoute('patch', '/users/me/photos/photo-1');
  await openProfile({
    photos: [
      buildGalleryPhoto({ caption: 'Dawn' }),
      buildGalleryPhoto({ id: 'photo-2', sort_index: 1 }),
    ],
  });
  await pressButton('Manage photos');

  await pressButton('Dawn');
  await pressButton('Move later');

  await screen.findByText('Gallery updated');
  expect(onUpdate.mock.lastCall[0].body).toEqual({ sort_index: 1 });
});

test('Retry after a failed gallery upload sends the same photo id', async () => {
  mockRoute('post', '/files', { id: 'file-1' });
  const onFailure = mockRefusal('post', '/users/me/photos', 503, { message: 'Server down.' });
  const services = await openProfile();
  services.imagePicker.pickImages.mockResolvedValue([PHOTO_FILE]);
  await pressButton(/Add set photos/);
  await screen.findByText('Server down.');
  const onSuccess = mockRoute('post', '/users/me/photos', buildGalleryPhoto());

  await pressButton('Retry');

  await screen.findByText('Gallery updated');
  expect(onSuccess.mock.lastCall[0].body.id).toBe(onFailure.mock.lastCall[0].body.id);
});
