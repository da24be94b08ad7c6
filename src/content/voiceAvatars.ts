import bear from '../../assets/images/characters/bear-avatar.webp';
import bunny from '../../assets/images/characters/bunny-avatar.webp';
import custom from '../../assets/images/characters/family-avatar.webp';

export const VOICE_AVATARS = { bunny, bear, custom };
