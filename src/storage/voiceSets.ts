import {
  customVoiceSetSchema,
  type CustomVoiceSet,
  type RecordedClip,
  type VoiceSlot,
} from '../domain/voiceSet';
import { jsonColumnSchema } from './jsonColumn';
import { resetPreferenceIfEqual } from './preferences';
import { selectRows, type StorageContext } from './sql';

const rowSchema = customVoiceSetSchema.extend({
  clips: jsonColumnSchema.pipe(customVoiceSetSchema.shape.clips),
});

/** The family's recorded voice set, or null while no clip is recorded. */
export function loadCustomVoiceSet(context: StorageContext): CustomVoiceSet | null {
  return selectRows(context, rowSchema, 'SELECT * FROM voiceSets')[0] ?? null;
}

/** Sets the clip of `slot`, creating the voice set if needed. Returns the voice set's id. */
export function saveClip(context: StorageContext, slot: VoiceSlot, clip: RecordedClip): string {
  const { id, clips } = loadCustomVoiceSet(context) ?? {
    id: context.random.createUuid(),
    clips: {},
  };
  saveVoiceSet(context, { id, clips: { ...clips, [slot]: clip } });
  return id;
}

/** Deleting the last clip deletes the voice set, and resets `voiceSetId` if it was selected. */
export function deleteClip(context: StorageContext, slot: VoiceSlot): void {
  const voiceSet = loadCustomVoiceSet(context);
  if (!voiceSet) return;

  delete voiceSet.clips[slot];
  if (Object.keys(voiceSet.clips).length > 0) {
    saveVoiceSet(context, voiceSet);
  } else {
    context.database.execute('DELETE FROM voiceSets WHERE id = ?', [voiceSet.id]);
    resetPreferenceIfEqual(context, 'voiceSetId', voiceSet.id);
  }
}

function saveVoiceSet({ database }: StorageContext, { id, clips }: CustomVoiceSet): void {
  database.execute('INSERT OR REPLACE INTO voiceSets (id, clips) VALUES (?, ?)', [
    id,
    JSON.stringify(clips),
  ]);
}
