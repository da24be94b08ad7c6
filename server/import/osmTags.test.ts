import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sanitizeTags, getNames, getVenueImportance } from './osmTags';

test('replaces NUL and line separators in a tag with spaces', () => {
  assert.deepEqual(sanitizeTags({ name: 'Old\u0000Mill\u2028Inn ' }), { name: 'Old Mill Inn' });
});

test('lists alternative names but not other tags of the name namespace', () => {
  const tags = { name: 'Mill', alt_name: 'Old Mill;Windmill', 'name:etymology': 'Grain' };
  assert.deepEqual(getNames(tags), ['mill', 'old mill', 'windmill']);
});

test('an unnamed pool without public access is not a venue', () => {
  assert.equal(getVenueImportance({ leisure: 'swimming_pool' }), undefined);
});

test('a private playground is not a venue', () => {
  assert.equal(getVenueImportance({ leisure: 'playground', access: 'private' }), undefined);
});
