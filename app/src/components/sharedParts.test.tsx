import { ApiError } from '@/api/ApiError';
import { setReachable } from '@/stores/connection';
import { renderScreen } from '@/testing/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from './Button';
import { ConfirmButton } from './ConfirmDialog';
import { Loaded } from './Loaded';
import { NumberField } from './NumberField';
import { Screen } from './Screen';
import { Text } from './Text';

test('offline, a screen says so and disables the buttons that change data', () => {
  renderScreen(() => (
    <Screen surface="light">
      <Button online label="Vote" onPress={jest.fn()} />
    </Screen>
  ));
  act(() => setReachable('network', false));
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Vote' })).toBeDisabled();
  act(() => setReachable('network', true));
  expect(screen.getByRole('button', { name: 'Vote' })).toBeEnabled();
});

test('a confirmed button acts only on yes', () => {
  const leave = jest.fn();
  const question = { title: 'Leave?', message: 'Your seat is freed.', confirmLabel: 'Yes, leave' };
  renderScreen(() => <ConfirmButton label="Leave" question={question} onPress={leave} />);
  for (const label of ['Leave', 'Cancel', 'Leave']) fireEvent.press(screen.getByText(label));
  expect(leave).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Yes, leave'));
  expect(leave).toHaveBeenCalledTimes(1);
});

test('a number field keeps what was typed, and steps back into range', () => {
  renderScreen(function Teams() {
    const [value, setValue] = useState(4);
    return <NumberField label="Teams" min={4} max={12} value={value} onChange={setValue} />;
  });
  fireEvent.changeText(screen.getByLabelText('Teams'), '9x');
  expect(screen.getByLabelText('Teams')).toHaveDisplayValue('9x');
  fireEvent.changeText(screen.getByLabelText('Teams'), '40');
  fireEvent.press(screen.getByLabelText('Decrease Teams'));
  expect(screen.getByLabelText('Teams')).toHaveDisplayValue('12');
});

test.each([
  ['offline', 'saved', 'saved'],
  ['offline', undefined, 'No.'],
  ['refused', 'saved', 'No.'],
])('a load that is %s, with %s data, shows "%s"', (kind, data, shown) => {
  const query = { data, error: new ApiError(kind, { code: kind, message: 'No.' }), refetch: jest.fn() };
  renderScreen(() => <Loaded query={query}>{(text) => <Text>{text}</Text>}</Loaded>);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});
