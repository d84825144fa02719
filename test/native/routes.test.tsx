import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { launch, settle, tap } from './launch';

async function type(...keys: string[]) {
  fireEvent(screen.getByTestId('field-formula'), 'focus');
  for (const key of keys) fireEvent.press(screen.getByLabelText(key));
  await settle();
}

test('a first launch opens on 3D, where the formula keyboard plots a surface', async () => {
  await launch();
  expect(screen.getByPlaceholderText('Type f(x, y)')).toHaveProp('inputMode', 'none');
  await type(...'x^2+y^2', 'Done');
  expect(screen.getByTestId('plot-3d')).toHaveAccessibleName(/z = x\^2\+y\^2.*z from 0 to 50$/);
});

test('a curve is drawn, and is there again after a restart', async () => {
  const storage = await launch();
  await tap('2D');
  await type('sin', 'x', 'Done');
  const { d } = screen.getByTestId('curve-a', { includeHiddenElements: true }).props;
  expect(d).toMatch(/^M0 .*L390 [\d.]+$/);
  screen.unmount();
  await launch(storage);
  expect(screen.getByTestId('curve-a', { includeHiddenElements: true })).toHaveProp('d', d);
});

test('every complex mode renders', async () => {
  await launch();
  await tap('Complex');
  expect(screen.getByTestId('result-rect')).toHaveAccessibleName('−1 + 7i');
  await tap('Power');
  expect(screen.getByTestId('result-rect')).toHaveAccessibleName('−2 + 2i');
  await tap('Roots of Unity');
  expect(screen.getByTestId('result-rect')).toHaveAccessibleName('1 + 0i');
  await tap('Locus');
  expect(screen.getByLabelText('|z − (1 + i)| = 2')).toBeOnTheScreen();
});

test('Use as z₁ keeps the value of an operand with an unclosed bracket', async () => {
  await launch();
  await tap('Complex');
  fireEvent.changeText(screen.getByTestId('field-z1'), '2∠(40°');
  fireEvent.changeText(screen.getByTestId('field-z2'), '3+4i');
  await tap('Use as z₁');
  // |2∠40°| × |3 + 4i|² = 50, and 40° + 2 atan(4/3) = 2.5527 rad.
  expect(screen.getByTestId('result-polar')).toHaveAccessibleName(/50 ∠ ≈?2\.553/);
});

test.each([
  ['Power', 'k', '12'],
  ['Roots of Unity', 'n', '60'],
])('%s shows no result for %s = %s', async (mode, fieldName, text) => {
  await launch();
  await tap('Complex');
  await tap(mode);
  fireEvent.changeText(screen.getByTestId(`field-${fieldName}`), text);
  await settle();
  expect(screen.queryByTestId('result-rect')).toBeNull();
  expect(screen.getByText(`Fix ${fieldName} to get a result.`)).toBeOnTheScreen();
});

test('the pushed screens render, and Back returns to the tab', async () => {
  await launch();
  await type('x', 'y', 'Done');
  await tap('Slice');
  expect(screen.getByText('Cross Section')).toBeOnTheScreen();
  await tap('Back');
  await tap('2D');
  await type('x', 'Done');
  await tap('Revolve');
  expect(screen.getByTestId('volume')).toHaveAccessibleName(/8\.37758/);
  await tap('Back');
  await tap('Compare');
  await tap('B = derivative of A');
  expect(screen.getByTestId('field-b')).toHaveDisplayValue('1');
});

test('Probability, Gallery and Favorites render', async () => {
  await launch();
  await tap('Probability');
  expect(screen.getByText('4.8')).toBeOnTheScreen();
  await tap('Normal');
  await tap('Gallery');
  await tap('Monkey saddle');
  expect(screen.getByTestId('field-formula')).toHaveDisplayValue('x^3-3xy^2');
  await tap('Save');
  fireEvent.changeText(screen.getByTestId('field-name'), 'Mine');
  await tap('Save');
  await tap('Favorites');
  expect(screen.getByText('Mine')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes the keyboard before it leaves the screen', async () => {
    await launch();
    await tap('2D');
    await type('x');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await settle();
    expect(screen.queryByLabelText('Formula keyboard')).toBeNull();
    expect(screen.getByTestId('plot-2d')).toBeOnTheScreen();
  });
}
