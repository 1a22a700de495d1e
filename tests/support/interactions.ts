import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** `value` is 'yyyy-MM-dd' or 'HH:mm'. */
export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label},`));
  await fillField('picker', value);
  await pressButton('Done');
}
