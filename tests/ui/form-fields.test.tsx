import { act, render, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { OptionField } from '@/components/ui/form/option-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { ScrollIntoViewContext } from '@/hooks/forms/use-scroll-into-view';
import '@/lib/i18n/i18n';

async function submitInvalidChoice(scrollIntoView = jest.fn()) {
  const errors = { region: { type: 'required', message: 'Make a choice.' } };
  const { result } = renderHook(() =>
    useForm({ defaultValues: { region: '' }, resolver: () => ({ values: {}, errors }) }),
  );
  render(
    <ScrollIntoViewContext value={scrollIntoView}>
      <OptionField control={result.current.control} name="region" label="Region" options={[]} />
    </ScrollIntoViewContext>,
  );
  await act(() => result.current.handleSubmit(jest.fn())());
}

test('invalid choice field is scrolled into view', async () => {
  const scrollIntoView = jest.fn();

  await submitInvalidChoice(scrollIntoView);

  expect(scrollIntoView).toHaveBeenCalled();
});

test('field error is announced with its label', async () => {
  await submitInvalidChoice();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Region, Make a choice.');
});

test('native switch receives its label', () => {
  render(<SwitchRow title="Can edit" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('Can edit')).toHaveProp('accessibilityLabel', 'Can edit');
});
