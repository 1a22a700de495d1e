import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';

import { App } from '@/app/app';
import type { SocketMessage } from '@/lib/realtime/socket-connection';
import { createTestServices } from '@/tests/support/test-services';

/** Launches the whole app through a link to `path`, and returns its services. */
export async function renderApp(path = '/', services = createTestServices()) {
  jest.mocked(getInitialURL).mockResolvedValue(`crewlight:/${path}`);
  await renderAsync(<App services={services} />);
  return services;
}

export function renderSignedOutApp(path = '/') {
  const services = createTestServices();
  services.tokenStorage.readTokens.mockResolvedValue(null);
  return renderApp(path, services);
}

export function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
}

export function emitSocketMessage(
  services: ReturnType<typeof createTestServices>,
  message: Partial<SocketMessage>,
) {
  const socket = services.createSocket.mock.results.at(-1)?.value;
  act(() => socket.onmessage({ data: JSON.stringify(message) }));
}
