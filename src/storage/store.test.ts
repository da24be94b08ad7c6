import { createStorageContext } from '../../test/storage/createStorageContext';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { savePreferences } from './preferences';
import { createStore } from './store';

test("an empty store has the default preferences and the region's unit", async () => {
  const context = await createStorageContext();
  context.locale.distanceUnit = 'mi';
  expect(createStore(context).getSnapshot().preferences).toEqual({
    ...DEFAULT_PREFERENCES,
    unit: 'mi',
  });
});

test('writeData publishes the new data', async () => {
  const store = createStore(await createStorageContext());
  const publishedUnits: string[] = [];
  store.subscribe(() => publishedUnits.push(store.getSnapshot().preferences.unit));
  store.writeData((storage) => savePreferences(storage, { unit: 'mi' }));
  expect(publishedUnits).toEqual(['mi']);
});

test('written data is there after a restart', async () => {
  const context = await createStorageContext();
  createStore(context).writeData((storage) => savePreferences(storage, { musicOn: false }));
  expect(createStore(context).getSnapshot().preferences.musicOn).toBe(false);
});

test('a failed write throws and changes nothing', async () => {
  const context = await createStorageContext();
  const store = createStore(context);
  const snapshot = store.getSnapshot();
  expect(() =>
    store.writeData((storage) => {
      savePreferences(storage, { musicOn: false });
      throw new Error('Write failed');
    }),
  ).toThrow('Write failed');
  expect(store.getSnapshot()).toBe(snapshot);
  expect(createStore(context).getSnapshot()).toEqual(snapshot);
});

test('the store opens with an invalid voice set and an invalid photo', async () => {
  const context = await createStorageContext();
  context.database.execute("INSERT INTO voiceSets VALUES ('a', '{')");
  context.database.execute("INSERT INTO photos VALUES ('b', 'b.jpg', 'yesterday')");
  expect(createStore(context).getSnapshot()).toMatchObject({ customVoiceSet: null, photos: [] });
});
