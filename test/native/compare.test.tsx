import { fireEvent, screen } from '@testing-library/react-native';

import { launch, settle, tap } from './launch';

test('Compare draws a derivative, lists where it meets A, and loads a preset', async () => {
  await launch();
  await tap('2D');
  await tap('Try x^3-3x');
  await tap('Compare');
  await tap('B = derivative of A');
  expect(screen.getByTestId('curve-b', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Intersection (0.6601, −1.6927)')).toBeOnTheScreen();

  await tap('Load into B');
  fireEvent.press(screen.getByLabelText(/^Sinc,/));
  await settle();
  expect(screen.getByTestId('plot-2d')).toHaveAccessibleName(/and B: sin\(x\)\/x,/);
});
