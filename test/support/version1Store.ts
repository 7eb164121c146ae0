import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { FakePhone } from './FakePhone';

/**
 * Every AsyncStorage entry that release 1.0.0 wrote on 2027-03-10 for 295 assignments: three pages,
 * the first in two parts, and four series with moved, deleted, completed and edited occurrences.
 */
export const VERSION_1_ENTRIES = JSON.parse(gunzipSync(readFileSync('test/fixtures/store-v1.json.gz')));

/** One table of the fixture, as it is stored. */
export function readVersion1Table(name) {
  const { pageKeys } = JSON.parse(VERSION_1_ENTRIES[VERSION_1_ENTRIES['termlark:head']]);
  return pageKeys[name].flatMap(
    (keys) => JSON.parse(keys.map((key) => VERSION_1_ENTRIES[key]).join('')).data,
  );
}

export function createVersion1Phone() {
  const phone = new FakePhone({ now: '2027-03-10T11:00' });
  phone.storage.values = new Map(Object.entries(VERSION_1_ENTRIES));
  return phone;
}
