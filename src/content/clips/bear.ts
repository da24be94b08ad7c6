// Written by `npm run generate:audio`. Do not edit.
import greeting from '../../../assets/audio/bear/greeting.mp3';
import start from '../../../assets/audio/bear/start.mp3';
import newPiece1 from '../../../assets/audio/bear/newPiece1.mp3';
import newPiece2 from '../../../assets/audio/bear/newPiece2.mp3';
import newPiece3 from '../../../assets/audio/bear/newPiece3.mp3';
import newPiece4 from '../../../assets/audio/bear/newPiece4.mp3';
import newPiece5 from '../../../assets/audio/bear/newPiece5.mp3';
import manySongsLeft from '../../../assets/audio/bear/manySongsLeft.mp3';
import lookOutside1 from '../../../assets/audio/bear/lookOutside1.mp3';
import lookOutside2 from '../../../assets/audio/bear/lookOutside2.mp3';
import lookOutside3 from '../../../assets/audio/bear/lookOutside3.mp3';
import lookOutside4 from '../../../assets/audio/bear/lookOutside4.mp3';
import lookOutside5 from '../../../assets/audio/bear/lookOutside5.mp3';
import lookOutside6 from '../../../assets/audio/bear/lookOutside6.mp3';
import almostThere from '../../../assets/audio/bear/almostThere.mp3';
import arrived from '../../../assets/audio/bear/arrived.mp3';
import reward from '../../../assets/audio/bear/reward.mp3';
import paused from '../../../assets/audio/bear/paused.mp3';
import slowTraffic from '../../../assets/audio/bear/slowTraffic.mp3';
import piecesLeft1 from '../../../assets/audio/bear/piecesLeft1.mp3';
import piecesLeft2 from '../../../assets/audio/bear/piecesLeft2.mp3';
import piecesLeft3 from '../../../assets/audio/bear/piecesLeft3.mp3';
import piecesLeft4 from '../../../assets/audio/bear/piecesLeft4.mp3';
import piecesLeft5 from '../../../assets/audio/bear/piecesLeft5.mp3';
import piecesLeft6 from '../../../assets/audio/bear/piecesLeft6.mp3';
import piecesLeft7 from '../../../assets/audio/bear/piecesLeft7.mp3';
import piecesLeft8 from '../../../assets/audio/bear/piecesLeft8.mp3';
import piecesLeft9 from '../../../assets/audio/bear/piecesLeft9.mp3';
import songsLeft1 from '../../../assets/audio/bear/songsLeft1.mp3';
import songsLeft2 from '../../../assets/audio/bear/songsLeft2.mp3';
import songsLeft3 from '../../../assets/audio/bear/songsLeft3.mp3';
import songsLeft4 from '../../../assets/audio/bear/songsLeft4.mp3';
import songsLeft5 from '../../../assets/audio/bear/songsLeft5.mp3';
import songsLeft6 from '../../../assets/audio/bear/songsLeft6.mp3';
import songsLeft7 from '../../../assets/audio/bear/songsLeft7.mp3';
import songsLeft8 from '../../../assets/audio/bear/songsLeft8.mp3';
import songsLeft9 from '../../../assets/audio/bear/songsLeft9.mp3';
import songsLeft10 from '../../../assets/audio/bear/songsLeft10.mp3';

export const BEAR_CLIPS = {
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
