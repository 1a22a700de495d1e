import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildReceivedApplication } from '@/tests/support/fixtures/applications';
import { buildListingDetail } from '@/tests/support/fixtures/listings';
import { buildPosition } from '@/tests/support/fixtures/positions';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { fillField, pressButton, pressControl } from '@/tests/support/interactions';
import { buildPage, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp } from '@/tests/support/render-app';

function mockPositions(positions, applications = []) {
  mockRoute('get', '/shoots/shoot-1/positions', buildPage(positions));
  mockRoute('get', '/positions/position-1/applications', buildPage(applications));
}

function openTab(shootOverrides = {}) {
  mockRoute('get', '/shoots/shoot-1', buildShoot(shootOverrides));
  return renderApp('/shoot/shoot-1?tab=positions');
}

function openTabWithApplicant(overrides = {}) {
  const position = buildPosition({ pending_application_count: 1 });
  mockPositions([position], [buildReceivedApplication(overrides)]);
  return openTab();
}

async function openEditor() {
  mockPositions([]);
  await openTab();
  await pressButton('Add a position');
}

async function chooseTrade(label: string) {
  await pressButton(/^Trade,/);
  await pressControl('radio', label);
}

describe('applicants', () => {
  test('Accept shows the position as filled', async () => {
    const onAccept = mockRoute('post', '/applications/application-1/accept');
    await openTabWithApplicant();
    await pressButton('Accept Yann Riou');
    mockPositions([buildPosition({ status: 'filled', filled_count: 1 })]);

    await pressButton('Add to the crew');

    expect(await screen.findByText('Filled')).toBeOnTheScreen();
    expect(onAccept).toHaveBeenCalledTimes(1);
  });

  test('Reject shows the applicant as not selected', async () => {
    mockRoute('post', '/applications/application-1/reject');
    await openTabWithApplicant();
    await pressButton('Reject Yann Riou');
    mockPositions([buildPosition()], [buildReceivedApplication({ status: 'rejected' })]);

    await pressButton('Reject application');

    expect(await screen.findByText('Not selected')).toBeOnTheScreen();
  });

  test('Call dials a shared phone number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openTabWithApplicant({ phone: '+33639981234', email: 'yann@example.org' });

    await pressButton('Call Yann Riou');

    expect(openUrl).toHaveBeenCalledWith('tel:+33639981234');
  });

  test('applicant without shared contact has no contact buttons', async () => {
    await openTabWithApplicant();

    await screen.findByText('8 shoots wrapped');
    expect(screen.queryByRole('button', { name: /^(Call|Email) Yann/ })).toBeNull();
  });
});

describe('positions', () => {
  test('member reads the description and has no actions', async () => {
    mockPositions([buildPosition()]);
    await openTab({ viewer_role: 'editor' });

    await pressButton(/Night gaffer/);

    expect(screen.getByText('Four night exteriors.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /New position|Options for/ })).toBeNull();
  });

  test('owner reaches the shareable listing from the position menu', async () => {
    mockRoute('get', '/listings/position-1', buildListingDetail({ is_owner: true }));
    await openTabWithApplicant();

    await pressButton('Options for Night gaffer');
    await pressButton('See the listing');

    expect(await screen.findByRole('button', { name: 'Share this listing' })).toBeOnTheScreen();
  });

  test('closing a position waits for confirmation', async () => {
    const onClose = mockRoute('post', '/positions/position-1/close');
    await openTabWithApplicant();
    await pressButton('Options for Night gaffer');
    await pressButton('Close position');
    await screen.findByText('Close Night gaffer?');
    expect(onClose).not.toHaveBeenCalled();

    await pressButton('Close position');

    expect(await screen.findByText('Position closed')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('saving sends the typed day rate, with the trade as title', async () => {
    const onCreate = mockRoute('post', '/positions', buildPosition());
    await openEditor();
    await chooseTrade('Gaffer');
    await fillField('Day rate', '350,50');

    await pressButton('Save position');

    await screen.findByText('Position added');
    expect(onCreate.mock.lastCall[0].body).toMatchObject({
      shoot_id: 'shoot-1',
      trade: 'gaffer',
      title: 'Gaffer',
      day_rate: '350,50',
      headcount: 1,
    });
  });

  test('choosing a trade keeps a typed title', async () => {
    await openEditor();
    await fillField('Title', 'Second unit gaffer');

    await chooseTrade('Gaffer');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second unit gaffer');
  });

  test('refused day rate shows its message and keeps the input', async () => {
    mockRefusal('patch', '/positions/position-1', 422, { fields: { day_rate: 'One amount.' } });
    await openTabWithApplicant();
    await pressButton('Options for Night gaffer');
    await pressButton('Edit position');
    await fillField('Day rate', '300-400');

    await pressButton('Save position');

    expect(await screen.findByText('One amount.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day rate')).toHaveDisplayValue('300-400');
  });
});
