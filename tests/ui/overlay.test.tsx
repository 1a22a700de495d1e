import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { BackHandler, Text } from 'react-native';

import { Overlay, OverlayHost } from '@/components/ui/overlay';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function TestApp({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <OverlayHost>
        <Stack.Navigator>
          <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
          <Stack.Screen name="Settings">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}

/** Keeps the `text` of its first render, so that reused state is visible. */
function InitialText({ text }: { text: string }) {
  return <Text>{useState(text)[0]}</Text>;
}

function buildOverlays(names: string[], onRequestClose = jest.fn()) {
  return (
    <>
      <InitialText text="screen" />
      {names.map((name) => (
        <Overlay key={name} onRequestClose={() => onRequestClose(name)}>
          <InitialText text={name} />
        </Overlay>
      ))}
    </>
  );
}

function renderOverlays(names: string[], onRequestClose?: jest.Mock) {
  return renderAsync(buildOverlays(names, onRequestClose), { wrapper: TestApp });
}

test('screen reader reaches only the topmost overlay', async () => {
  await renderOverlays(['lower', 'upper']);

  expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual(['upper']);
});

test('overlay does not inherit the state of the one that it replaces', async () => {
  await renderOverlays(['menu']);

  await screen.rerenderAsync(buildOverlays(['report']));

  expect(screen.getByText('report')).toBeOnTheScreen();
});

test('overlay does not cover another screen', async () => {
  await renderOverlays(['menu']);

  await act(async () => navigationRef.navigate('Settings'));

  expect(screen.queryByText('menu')).toBeNull();
});

test('overlay returns with its screen', async () => {
  await renderOverlays(['menu']);
  await act(async () => navigationRef.navigate('Settings'));

  await act(async () => navigationRef.goBack());

  expect(screen.getByText('menu')).toBeOnTheScreen();
});

test('back button closes only the topmost overlay', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onRequestClose = jest.fn();
  await renderOverlays([]);
  await screen.rerenderAsync(buildOverlays(['lower', 'upper'], onRequestClose));

  const isHandled = addListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(onRequestClose.mock.calls).toEqual([['upper']]);
});
