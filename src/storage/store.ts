import { createObservableValue, type ObservableValue } from '../domain/observableValue';
import type { Photo } from '../domain/photo';
import type { Place, SearchEntry } from '../domain/place';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { CustomVoiceSet } from '../domain/voiceSet';
import type { Services } from '../services';
import { listPhotos } from './photos';
import { listPlaces } from './places';
import { loadPreferences } from './preferences';
import { listSearchEntries } from './searchEntries';
import { runTransaction, type StorageContext } from './sql';
import { loadCustomVoiceSet } from './voiceSets';

/** The stored data whose size is bounded, and so cheap to reload whole after each write. */
export interface StoredData {
  preferences: Preferences;
  places: Place[];
  searchEntries: SearchEntry[];
  photos: Photo[];
  customVoiceSet: CustomVoiceSet | null;
}

export interface Store extends ObservableValue<StoredData> {
  /** Runs `operation` in a transaction and publishes the new data. Throws if the write fails. */
  writeData: <Result>(operation: (context: StorageContext) => Result) => Result;
}

export function createStore(services: StorageContext & Pick<Services, 'locale'>): Store {
  function loadData(): StoredData {
    return {
      preferences: {
        ...DEFAULT_PREFERENCES,
        unit: services.locale.distanceUnit,
        ...loadPreferences(services),
      },
      places: listPlaces(services),
      searchEntries: listSearchEntries(services),
      photos: listPhotos(services),
      customVoiceSet: loadCustomVoiceSet(services),
    };
  }

  const { getSnapshot, subscribe, setValue } = createObservableValue(loadData());

  return {
    getSnapshot,
    subscribe,
    writeData(operation) {
      const result = runTransaction(services, () => operation(services));
      setValue(loadData());
      return result;
    },
  };
}
