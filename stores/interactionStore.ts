import { createStore, type StoreApi } from 'zustand';

import { FULL_DETAIL, nextDetail } from '@/services/geometry/detail';

export interface InteractionStore {
  /** The share of its full resolution at which every plot draws. */
  detail: number;
  /** Called for each movement of a gesture or slider. Frames are timed until movement stops. */
  noteMovement(): void;
}

/** Counted in frames, since one slow frame may outlast any delay. */
const STILL_FRAMES_BEFORE_REST = 12;

export function createInteractionStore(): StoreApi<InteractionStore> {
  let stillFrames = STILL_FRAMES_BEFORE_REST;

  function timeFrame(): void {
    const start = performance.now();
    requestAnimationFrame(() => {
      stillFrames += 1;
      const isInteracting = stillFrames < STILL_FRAMES_BEFORE_REST;
      const detail = nextDetail(store.getState().detail, performance.now() - start, isInteracting);
      store.setState({ detail });
      if (isInteracting) timeFrame();
    });
  }

  function noteMovement(): void {
    if (stillFrames >= STILL_FRAMES_BEFORE_REST) timeFrame();
    stillFrames = 0;
  }

  const store = createStore<InteractionStore>(() => ({ detail: FULL_DETAIL, noteMovement }));
  return store;
}
