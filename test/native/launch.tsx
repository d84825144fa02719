import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppRoot } from '@/components/navigation/AppRoot';
import { createStores } from '@/stores/createStores';

import { MemoryStorage } from '../support/MemoryStorage';

// The router's test helpers swap in a partial Reanimated, but the real one runs under Jest.
jest.dontMock('react-native-reanimated');

// The preset's default window, 750 × 1334, would select the tablet layout.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const layout = { x: 0, y: 0, width: 390, height: 500 };

/** Lets timers run and gives every view a size, as a phone would. */
export async function settle() {
  for (let pass = 0; pass < 2; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(400));
    const measured = screen.UNSAFE_root.findAll(
      ({ type, props }) => typeof type === 'string' && props.onLayout,
    );
    await act(async () =>
      measured.forEach(({ props }) => props.onLayout({ nativeEvent: { layout }, persist() {} })),
    );
  }
}

export async function tap(name: string) {
  fireEvent.press(screen.getAllByLabelText(name).at(-1)!);
  await settle();
}

/** Starts the real routes. */
export async function launch(storage = new MemoryStorage()) {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  render(
    <AppRoot stores={createStores(storage)}>
      <ExpoRoot context={getMockContext('./app')} location="/" />
    </AppRoot>,
  );
  await settle();
  return storage;
}
