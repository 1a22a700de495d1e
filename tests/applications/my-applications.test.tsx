import { screen } from '@testing-library/react-native';

import { buildMyApplication } from '@/tests/support/fixtures/applications';
import { buildPosition } from '@/tests/support/fixtures/positions';
import { pressButton } from '@/tests/support/interactions';
import { buildPage, mockRoute } from '@/tests/support/mock-server';
import { renderApp } from '@/tests/support/render-app';

function mockApplication(overrides = {}) {
  mockRoute('get', '/applications', buildPage([buildMyApplication(overrides)]));
}

function openList(overrides = {}) {
  mockApplication(overrides);
  return renderApp('/my-shoots?section=applications');
}

test('segment shows the pending count', async () => {
  mockRoute('get', '/applications/pending-count', { pending_count: 3 });

  await openList();

  expect(await screen.findByRole('radio', { name: 'Applications · 3' })).toBeChecked();
});

test('unanswered application says that its position is filled', async () => {
  await openList({ position: buildPosition({ status: 'filled' }) });

  expect(await screen.findByText('Position filled')).toBeOnTheScreen();
});

test('application to a closed position says why it can still be withdrawn', async () => {
  await openList({ position: buildPosition({ status: 'closed' }) });

  expect(await screen.findByText('Your application stands if it reopens.')).toBeOnTheScreen();
});

test('pending application names an overlapping shoot', async () => {
  await openList({ overlapping_shoot_title: 'Low Tide' });

  expect(await screen.findByText('Overlaps with your shoot Low Tide')).toBeOnTheScreen();
});

test('accepted application cannot be withdrawn', async () => {
  await openList({ status: 'accepted' });

  await screen.findByText('Accepted');
  expect(screen.queryByRole('button', { name: /^Withdraw/ })).toBeNull();
});

test('confirmed withdrawal shows the application as withdrawn', async () => {
  mockRoute('post', '/applications/application-1/withdraw');
  await openList();
  await pressButton(/^Withdraw from/);
  await screen.findByText(/This is final/);
  mockApplication({ status: 'withdrawn' });

  await pressButton('Withdraw application');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});
