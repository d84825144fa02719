/** Fails if a bundle in one of the folders named on the command line holds any of the sandbox. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** For each file, text of its own that a minifier leaves as it is. */
const FINGERPRINTS = {
  'dev/SandboxFrame.tsx': 'Fail writes',
  'dev/sandboxStorage.ts': 'Damaged list',
  'test/support/MemoryStorage.ts': 'failsWrites',
  'test/support/sampleFavorites.ts': 'manyFavorites',
  'test/cases/storedFormat1.json': 'Sixes in 30 rolls',
};

const APP_FINGERPRINT = 'No favorites yet';

const read = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');

for (const [file, text] of Object.entries(FINGERPRINTS)) {
  assert(read(file).includes(text), `${file} no longer holds "${text}"`);
}

const folders = process.argv.slice(2);
assert(folders.length > 0, 'Name the folders that hold the bundles');

for (const folder of folders) {
  const bundles = readdirSync(folder).map((file) => read(folder, file));
  const holds = (text: string): boolean => bundles.some((bundle) => bundle.includes(text));
  assert(holds(APP_FINGERPRINT), `${folder} does not hold the app`);
  const shipped = Object.entries(FINGERPRINTS).flatMap(([file, text]) => (holds(text) ? file : []));
  assert(shipped.length === 0, `${folder} holds ${shipped.join(', ')}`);
  console.log(`${folder} holds none of the sandbox`);
}
