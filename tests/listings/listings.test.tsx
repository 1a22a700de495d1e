import { act, screen, waitFor } from '@testing-library/react-native';

import type { ListingSummary } from '@/lib/api/generated/api.schemas';
import { buildListingSummary } from '@/tests/support/fixtures/listings';
import { fillField, pickDateTime, pressButton, pressControl } from '@/tests/support/interactions';
import { buildPage, mockPendingRoute, mockRoute } from '@/tests/support/mock-server';
import { renderApp, setOnline } from '@/tests/support/render-app';

const SEARCH_LABEL = 'Role, shoot or city';

function mockListing(overrides: Partial<ListingSummary> = {}) {
  return mockRoute('get', '/listings', buildPage([buildListingSummary(overrides)]));
}

async function renderListings(overrides: Partial<ListingSummary> = {}) {
  const onRequest = mockListing(overrides);
  await renderApp();
  await screen.findByText('Night gaffer');
  return onRequest;
}

test('card shows the shoot, rate, badges, location and dates', async () => {
  await renderListings({ kind: 'casting', is_match: true });

  const badges = ['Short film', 'Casting', 'Match'];
  for (const text of ['The Last Keeper', '€320', ...badges, 'Brest, Brittany', '8–19 Mar 2090']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['pending', 'Applied'],
  ['withdrawn', 'Withdrawn'],
] as const)(
  'card with a %s application shows "%s" in place of "Match"',
  async (status, expectedBadge) => {
    await renderListings({ is_match: true, application_status: status });

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
    expect(screen.queryByText('Match')).toBeNull();
  },
);

test('chosen filters and sort are sent to the server', async () => {
  const onRequest = await renderListings();

  await pressControl('checkbox', 'For you');
  await pressButton('Dates');
  await pickDateTime('From', '2090-03-01');
  await pressButton('Show listings');
  await pressButton('Job or casting');
  await pressControl('radio', 'Castings only');
  await pressButton(/^Sort by/);
  await pressControl('radio', 'Highest rate');

  await waitFor(() =>
    expect(onRequest.mock.lastCall[0].query).toMatchObject({
      matches_only: 'true',
      date_from: '2090-03-01',
      kind: 'casting',
      sort: 'day_rate',
    }),
  );
});

test('keystroke in the search field re-renders no card', async () => {
  await renderListings();
  // Each render of a card gives its title a new style array.
  const titleStyle = screen.getByText('Night gaffer').props.style;

  await fillField(SEARCH_LABEL, 'g');

  expect(screen.getByText('Night gaffer').props.style).toBe(titleStyle);
});

test('previous results stay while a new filter loads', async () => {
  await renderListings();
  mockPendingRoute('get', '/listings');

  await pressControl('checkbox', 'Paid only');

  expect(screen.getByText('Night gaffer')).toBeOnTheScreen();
});

test('Clear filters restores the list after a search without results', async () => {
  await renderListings();
  mockRoute('get', '/listings', buildPage([]));
  await fillField(SEARCH_LABEL, 'astronaut');
  await screen.findByText('No listings match these filters');
  mockListing();

  await pressButton('Clear filters');

  expect(await screen.findByText('Night gaffer')).toBeOnTheScreen();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

test('list refetches when its tab regains focus', async () => {
  await renderListings();
  await pressControl('tab', 'My shoots');
  mockListing({ title: 'Runner' });

  await pressControl('tab', 'Listings');

  expect(await screen.findByText('Runner')).toBeOnTheScreen();
});

test('list refetches on reconnect', async () => {
  await renderListings();
  setOnline(false);
  mockListing({ title: 'Runner' });

  setOnline(true);

  expect(await screen.findByText('Runner')).toBeOnTheScreen();
});

test('list refetches after a minute', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderListings();
  mockListing({ title: 'Runner' });

  await act(async () => jest.advanceTimersByTime(60_000));

  expect(await screen.findByText('Runner')).toBeOnTheScreen();
});
