import { createStorageContext } from '../../test/storage/createStorageContext';
import { loadPreferences, resetPreferenceIfEqual, savePreferences } from './preferences';

test('a save changes only the given preferences', async () => {
  const context = await createStorageContext();
  savePreferences(context, { musicOn: false, musicVolume: 0.2 });
  savePreferences(context, { musicVolume: 0 });
  expect(loadPreferences(context)).toEqual({ musicOn: false, musicVolume: 0 });
});

test.each([
  ['out of range', '7'],
  ['not JSON', '{'],
])('a value that is %s resets only that preference', async (_description, value) => {
  const context = await createStorageContext();
  savePreferences(context, { unit: 'mi' });
  context.database.execute("INSERT INTO preferences VALUES ('musicVolume', ?)", [value]);
  expect(loadPreferences(context)).toEqual({ unit: 'mi' });
});

test('resetPreferenceIfEqual removes a matching value', async () => {
  const context = await createStorageContext();
  savePreferences(context, { voiceSetId: 'bear' });
  resetPreferenceIfEqual(context, 'voiceSetId', 'bear');
  expect(loadPreferences(context)).toEqual({});
});

test('resetPreferenceIfEqual keeps another value', async () => {
  const context = await createStorageContext();
  savePreferences(context, { voiceSetId: 'bear' });
  resetPreferenceIfEqual(context, 'voiceSetId', 'bunny');
  expect(loadPreferences(context)).toEqual({ voiceSetId: 'bear' });
});
