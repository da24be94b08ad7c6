import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PickedPhoto } from './media/mediaServices';

/** Whether a chosen destination starts a trip or redirects the open one. */
export type DestinationPurpose = 'newTrip' | 'changeDestination';

export type RouteParams = {
  Home: undefined;
  Journey: undefined;
  Arrival: undefined;
  Album: undefined;
  Search: { purpose: DestinationPurpose };
  TripPreview: { placeId: string; purpose: DestinationPurpose };
  Timer: { placeId: string | null; purpose: DestinationPurpose };
  Chooser: { kind: 'puzzle' | 'voice' | 'background' };
  Settings: undefined;
  VoiceRecorder: undefined;
  PhotoCrop: { photo: PickedPhoto };
  SavedPlaces: undefined;
  About: undefined;
  ChildLockGuide: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParams {}
  }
}
