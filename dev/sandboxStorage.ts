import { MAX_FAVORITES } from '../services/favorites/favorite';
import { MemoryStorage } from '../test/support/MemoryStorage';
import { manyFavorites, SAMPLE_FAVORITES, storedText } from '../test/support/sampleFavorites';

/** What the sandbox can put under the `favorites` key, by the name of its button. */
export const STORED_LISTS = {
  Samples: storedText(SAMPLE_FAVORITES),
  'Full list': storedText(manyFavorites(MAX_FAVORITES)),
  'Empty list': storedText([]),
  'Damaged list': storedText(SAMPLE_FAVORITES).slice(0, 100),
};

export const storage = new MemoryStorage();
storage.items.set('favorites', STORED_LISTS.Samples);
