import crash from '../../assets/images/states/crash.webp';
import deletion from '../../assets/images/states/deletion.webp';
import emergencyCall from '../../assets/images/states/emergency-call.webp';
import endTrip from '../../assets/images/states/end-trip.webp';
import limitReached from '../../assets/images/states/limit-reached.webp';
import locationDenied from '../../assets/images/states/location-denied.webp';
import microphoneDenied from '../../assets/images/states/microphone-denied.webp';
import noGps from '../../assets/images/states/no-gps.webp';
import noPlaces from '../../assets/images/states/no-places.webp';
import noResults from '../../assets/images/states/no-results.webp';
import noRoute from '../../assets/images/states/no-route.webp';
import offline from '../../assets/images/states/offline.webp';
import photoError from '../../assets/images/states/photo-error.webp';
import privacy from '../../assets/images/states/privacy.webp';
import searchPrompt from '../../assets/images/states/search-prompt.webp';
import serverError from '../../assets/images/states/server-error.webp';
import tooClose from '../../assets/images/states/too-close.webp';

export const ILLUSTRATION_ASPECT_RATIO = 240 / 160;

/** The pictures of empty, error and denied states. */
export const ILLUSTRATIONS = {
  crash,
  deletion,
  emergencyCall,
  endTrip,
  limitReached,
  locationDenied,
  microphoneDenied,
  noGps,
  noPlaces,
  noResults,
  noRoute,
  offline,
  photoError,
  privacy,
  searchPrompt,
  serverError,
  tooClose,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
