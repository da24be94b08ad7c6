// Written by `npm run generate:audio`. Do not edit.
import greeting from '../../../assets/audio/bunny/greeting.mp3';
import start from '../../../assets/audio/bunny/start.mp3';
import newPiece1 from '../../../assets/audio/bunny/newPiece1.mp3';
import newPiece2 from '../../../assets/audio/bunny/newPiece2.mp3';
import newPiece3 from '../../../assets/audio/bunny/newPiece3.mp3';
import newPiece4 from '../../../assets/audio/bunny/newPiece4.mp3';
import newPiece5 from '../../../assets/audio/bunny/newPiece5.mp3';
import manySongsLeft from '../../../assets/audio/bunny/manySongsLeft.mp3';
import lookOutside1 from '../../../assets/audio/bunny/lookOutside1.mp3';
import lookOutside2 from '../../../assets/audio/bunny/lookOutside2.mp3';
import lookOutside3 from '../../../assets/audio/bunny/lookOutside3.mp3';
import lookOutside4 from '../../../assets/audio/bunny/lookOutside4.mp3';
import lookOutside5 from '../../../assets/audio/bunny/lookOutside5.mp3';
import lookOutside6 from '../../../assets/audio/bunny/lookOutside6.mp3';
import almostThere from '../../../assets/audio/bunny/almostThere.mp3';
import arrived from '../../../assets/audio/bunny/arrived.mp3';
import reward from '../../../assets/audio/bunny/reward.mp3';
import paused from '../../../assets/audio/bunny/paused.mp3';
import slowTraffic from '../../../assets/audio/bunny/slowTraffic.mp3';
import piecesLeft1 from '../../../assets/audio/bunny/piecesLeft1.mp3';
import piecesLeft2 from '../../../assets/audio/bunny/piecesLeft2.mp3';
import piecesLeft3 from '../../../assets/audio/bunny/piecesLeft3.mp3';
import piecesLeft4 from '../../../assets/audio/bunny/piecesLeft4.mp3';
import piecesLeft5 from '../../../assets/audio/bunny/piecesLeft5.mp3';
import piecesLeft6 from '../../../assets/audio/bunny/piecesLeft6.mp3';
import piecesLeft7 from '../../../assets/audio/bunny/piecesLeft7.mp3';
import piecesLeft8 from '../../../assets/audio/bunny/piecesLeft8.mp3';
import piecesLeft9 from '../../../assets/audio/bunny/piecesLeft9.mp3';
import songsLeft1 from '../../../assets/audio/bunny/songsLeft1.mp3';
import songsLeft2 from '../../../assets/audio/bunny/songsLeft2.mp3';
import songsLeft3 from '../../../assets/audio/bunny/songsLeft3.mp3';
import songsLeft4 from '../../../assets/audio/bunny/songsLeft4.mp3';
import songsLeft5 from '../../../assets/audio/bunny/songsLeft5.mp3';
import songsLeft6 from '../../../assets/audio/bunny/songsLeft6.mp3';
import songsLeft7 from '../../../assets/audio/bunny/songsLeft7.mp3';
import songsLeft8 from '../../../assets/audio/bunny/songsLeft8.mp3';
import songsLeft9 from '../../../assets/audio/bunny/songsLeft9.mp3';
import songsLeft10 from '../../../assets/audio/bunny/songsLeft10.mp3';

export const BUNNY_CLIPS = {
  greeting,
  start,
  newPiece1,
  newPiece2,
  newPiece3,
  newPiece4,
  newPiece5,
  manySongsLeft,
  lookOutside1,
  lookOutside2,
  lookOutside3,
  lookOutside4,
  lookOutside5,
  lookOutside6,
  almostThere,
  arrived,
  reward,
  paused,
  slowTraffic,
  piecesLeft1,
  piecesLeft2,
  piecesLeft3,
  piecesLeft4,
  piecesLeft5,
  piecesLeft6,
  piecesLeft7,
  piecesLeft8,
  piecesLeft9,
  songsLeft1,
  songsLeft2,
  songsLeft3,
  songsLeft4,
  songsLeft5,
  songsLeft6,
  songsLeft7,
  songsLeft8,
  songsLeft9,
  songsLeft10,
};
