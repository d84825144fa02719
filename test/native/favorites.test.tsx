import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { namesOf, storedFavorites } from '../support/runs';
import { launch, settle, tap } from './launch';

async function submitName(name: string) {
  fireEvent.changeText(screen.getByTestId('field-name'), name);
  fireEvent(screen.getByTestId('field-name'), 'submitEditing');
  await settle();
}

test('a plot is saved, renamed, deleted and brought back', async () => {
  const storage = await launch();
  await tap('Complex');
  await tap('Save');
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('(2+i) × (1+3i)');
  await submitName('Product');

  await tap('Favorites');
  await tap('Options for Product');
  await tap('Rename');
  await submitName('Homework');
  await tap('Options for Homework');
  await tap('Delete');
  await tap('Delete');
  expect(storedFavorites(storage)).toEqual([]);
  fireEvent.press(screen.getByText('Undo'));
  await settle();
  expect(screen.getByText('Homework')).toBeOnTheScreen();
  expect(namesOf(storedFavorites(storage))).toEqual(['Homework']);
});

test('going to the background stores an edit without waiting for a timer', async () => {
  const listen = jest.mocked(AppState.addEventListener).mockClear();
  const storage = await launch();
  fireEvent.changeText(screen.getByTestId('field-formula'), 'x+2y');
  await act(async () => listen.mock.calls.forEach(([, onChange]) => onChange('background')));
  expect(storage.items.get('lastExpressionByTab')).toContain('x+2y');
});

test('the star of a saved plot is reported as selected', async () => {
  await launch();
  await tap('Complex');
  expect(screen.getByLabelText('Save')).not.toBeSelected();
  await tap('Save');
  await submitName('Product');
  expect(screen.getByLabelText('Save')).toBeSelected();
});
