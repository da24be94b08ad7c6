// Written by `npm run generate:audio`. Do not edit.
import meadow from '../../assets/audio/music/meadow.mp3';
import waltz from '../../assets/audio/music/waltz.mp3';
import stroll from '../../assets/audio/music/stroll.mp3';
import clouds from '../../assets/audio/music/clouds.mp3';

export const MUSIC_TRACKS = [
  { assetId: meadow, loopStartSec: 0.25, loopEndSec: 48.25 },
  { assetId: waltz, loopStartSec: 0.25, loopEndSec: 48.25 },
  { assetId: stroll, loopStartSec: 0.25, loopEndSec: 48.25 },
  { assetId: clouds, loopStartSec: 0.25, loopEndSec: 51.45 },
] as const;
