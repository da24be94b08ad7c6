import { customVoiceSetSchema, type CustomVoiceSet } from '../domain/voiceSet';
import { jsonColumnSchema } from './jsonColumn';
import { selectRows, type StorageContext } from './sql';

const rowSchema = customVoiceSetSchema.extend({
  clips: jsonColumnSchema.pipe(customVoiceSetSchema.shape.clips),
});

/** The family's recorded voice set, or null while no clip is recorded. */
export function loadCustomVoiceSet(context: StorageContext): CustomVoiceSet | null {
  return selectRows(context, rowSchema, 'SELECT * FROM voiceSets')[0] ?? null;
}
