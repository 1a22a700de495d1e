import { waitFor } from '@testing-library/react-native';

import { setApiBaseUrl } from '@/lib/api/client';
import { SocketConnection } from '@/lib/realtime/socket-connection';
import { storeTokens } from '@/lib/session/session-store';
import { TOKENS } from '@/tests/support/fixtures/auth';
import { API_BASE_URL, mockRoute } from '@/tests/support/mock-server';

const createSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
const getLastSocket = () => createSocket.mock.results.at(-1).value;
const emitReady = () => getLastSocket().onmessage({ data: '{"type":"ready"}' });

let connection;

beforeEach(() => {
  jest.useFakeTimers();
  storeTokens(TOKENS);
  connection = new SocketConnection({ apiBaseUrl: API_BASE_URL, createSocket });
  connection.connect();
});

afterEach(() => connection.disconnect());

test('access token is sent as a subprotocol, not in the URL', () => {
  expect(createSocket).toHaveBeenCalledWith('ws://localhost/ws', ['bearer', TOKENS.access_token]);
});

test('rooms are rejoined after a reconnection', () => {
  connection.joinRoom('shoot-1');
  getLastSocket().onclose({ code: 1006 });

  jest.advanceTimersByTime(1_000);
  emitReady();

  expect(createSocket).toHaveBeenCalledTimes(2);
  expect(getLastSocket().send).toHaveBeenCalledWith('{"action":"join","shoot_id":"shoot-1"}');
});

test('retry delay grows with consecutive failures', () => {
  for (const maxDelay of [1_000, 2_000]) {
    getLastSocket().onclose({ code: 1006 });
    jest.advanceTimersByTime(maxDelay);
  }

  getLastSocket().onclose({ code: 1006 });
  jest.advanceTimersByTime(1_999);

  expect(createSocket).toHaveBeenCalledTimes(3);
});

test('unanswered heartbeat causes a reconnection', () => {
  emitReady();

  jest.advanceTimersByTime(41_000);

  expect(createSocket).toHaveBeenCalledTimes(2);
});

test('socket that opens after a disconnection is closed', () => {
  connection.disconnect();
  getLastSocket().close.mockClear();

  getLastSocket().onopen();

  expect(getLastSocket().close).toHaveBeenCalled();
});

test('room is kept while another caller holds it', () => {
  emitReady();
  const leaveRoom = connection.joinRoom('shoot-1');
  connection.joinRoom('shoot-1');

  leaveRoom();

  expect(getLastSocket().send).toHaveBeenCalledTimes(1);
});

test('token expiry reconnects with a refreshed token', async () => {
  jest.useRealTimers();
  setApiBaseUrl(API_BASE_URL);
  mockRoute('post', '/auth/refresh', { ...TOKENS, access_token: 'access-2' });

  getLastSocket().onclose({ code: 4401 });

  await waitFor(() => expect(createSocket.mock.lastCall[1]).toEqual(['bearer', 'access-2']));
});
