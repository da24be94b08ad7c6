import arrival from '../../assets/audio/effects/arrival.mp3';
import cardFlip from '../../assets/audio/effects/cardFlip.mp3';
import message from '../../assets/audio/effects/message.mp3';
import newPiece from '../../assets/audio/effects/newPiece.mp3';

export const SOUND_EFFECTS = { arrival, cardFlip, message, newPiece };

export type SoundEffectId = keyof typeof SOUND_EFFECTS;
