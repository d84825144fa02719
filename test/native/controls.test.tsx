import { fireEvent, screen } from '@testing-library/react-native';

import { launch, settle, tap } from './launch';

test('the Domain sheet stays visible while one of its fields is edited', async () => {
  await launch();
  await tap('Domain');
  fireEvent(screen.getByLabelText('x min'), 'focus');
  await settle();
  expect(screen.getByLabelText('Formula keyboard')).toBeVisible();
});

test('a late selection event does not move the caret back', async () => {
  await launch();
  const field = screen.getByTestId('field-formula');
  fireEvent(field, 'focus');
  fireEvent.press(screen.getByLabelText('1'));
  fireEvent.press(screen.getByLabelText('2'));
  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await tap('3');
  expect(field).toHaveDisplayValue('123');
});

test.each([
  ['increment', '0.41'],
  ['decrement', '0.39'],
])('the %s accessibility action moves a slider by one step', async (actionName, expected) => {
  await launch();
  await tap('Probability');
  const slider = screen.getByRole('adjustable', { name: 'p' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
  expect(screen.getByTestId('field-p')).toHaveDisplayValue(expected);
});
