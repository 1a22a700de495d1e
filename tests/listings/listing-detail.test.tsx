import { fireEventAsync, screen } from '@testing-library/react-native';

import type { ListingDetail } from '@/lib/api/generated/api.schemas';
import { buildListingDetail } from '@/tests/support/fixtures/listings';
import { fillField, pressButton } from '@/tests/support/interactions';
import { mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp } from '@/tests/support/render-app';

const MESSAGE_LABEL = 'Message to Inès';

function mockListing(overrides: Partial<ListingDetail>) {
  mockRoute('get', '/listings/position-1', buildListingDetail(overrides));
}

function renderListing(overrides: Partial<ListingDetail> = {}) {
  mockListing(overrides);
  return renderApp('/listing/position-1');
}

async function writeApplication(message: string) {
  await renderListing();
  await pressButton('Apply');
  await fillField(MESSAGE_LABEL, message);
}

test('listing without an overlap says that the user is free', async () => {
  await renderListing();

  expect(await screen.findByText("You're free")).toBeOnTheScreen();
});

test('listing with an overlap names the shoot instead', async () => {
  await renderListing({ overlapping_shoot_title: 'Low Tide' });

  expect(await screen.findByText('These dates overlap your shoot Low Tide.')).toBeOnTheScreen();
  expect(screen.queryByText("You're free")).toBeNull();
});

test('closed position says so and offers no Apply button', async () => {
  await renderListing({ is_listed: false });

  expect(await screen.findByText('This position is no longer open.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

test('Share passes the link to the share sheet', async () => {
  const { sharing } = await renderListing();

  await pressButton('Share this listing');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(buildListingDetail().share_url),
  );
});

test('application withholds contact details by default', async () => {
  const onRequest = mockRoute('post', '/applications', { status: 'pending' }, 201);
  await writeApplication('I have a van.');

  await pressButton('Send application');

  await screen.findByText('Application sent');
  expect(onRequest.mock.lastCall[0].body).toMatchObject({
    position_id: 'position-1',
    message: 'I have a van.',
    is_contact_shared: false,
  });
});

test('contact switch shares contact details', async () => {
  const onRequest = mockRoute('post', '/applications', { status: 'pending' }, 201);
  await writeApplication('');

  await fireEventAsync(screen.getByLabelText('Let Inès call or email me'), 'valueChange', true);
  await pressButton('Send application');

  await screen.findByText('Application sent');
  expect(onRequest.mock.lastCall[0].body.is_contact_shared).toBe(true);
});

test('message over 1,000 characters shows an error', async () => {
  await writeApplication('a'.repeat(1001));

  await pressButton('Send application');

  expect(await screen.findByText('Use at most 1,000 characters.')).toBeOnTheScreen();
});

test('message is kept when the position closes before it is sent', async () => {
  await writeApplication('I have a van.');
  mockRefusal('post', '/applications', 409, { message: 'Too late.' });
  mockListing({ is_listed: false });

  await pressButton('Send application');

  await screen.findByText('Too late.');
  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue('I have a van.');
});
