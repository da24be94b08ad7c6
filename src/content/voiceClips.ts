import { BEAR_CLIPS } from './clips/bear';
import { BUNNY_CLIPS } from './clips/bunny';
import { getClipName, type BuiltInVoiceId, type VoiceLine } from './voices';

const CLIPS: Record<BuiltInVoiceId, Record<string, number>> = {
  bunny: BUNNY_CLIPS,
  bear: BEAR_CLIPS,
};

export function getClipAssetId(voiceId: BuiltInVoiceId, line: VoiceLine): number {
  const clipName = getClipName(line);
  const assetId = CLIPS[voiceId][clipName];
  if (assetId === undefined) throw new Error(`Voice ${voiceId} has no clip named ${clipName}.`);
  return assetId;
}
