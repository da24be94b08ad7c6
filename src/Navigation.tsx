import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useObservable, useRuntime } from './appContext';
import { TouchBlocker } from './components/TouchBlocker';
import type { RouteParams } from './routes';
import { AboutScreen } from './screens/about/AboutScreen';
import { AlbumScreen } from './screens/album/AlbumScreen';
import { ArrivalScreen } from './screens/arrival/ArrivalScreen';
import { ChildLockGuideScreen } from './screens/childLockGuide/ChildLockGuideScreen';
import { ChooserScreen } from './screens/chooser/ChooserScreen';
import { GuardedScreen } from './screens/gate/GuardedScreen';
import { HomeScreen } from './screens/home/HomeScreen';
import { JourneyScreen } from './screens/journey/JourneyScreen';
import { PhotoCropScreen } from './screens/photoCrop/PhotoCropScreen';
import { SavedPlacesScreen } from './screens/savedPlaces/SavedPlacesScreen';
import { SearchScreen } from './screens/search/SearchScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { TimerScreen } from './screens/timer/TimerScreen';
import { TripPreviewScreen } from './screens/tripPreview/TripPreviewScreen';
import { VoiceRecorderScreen } from './screens/voiceRecorder/VoiceRecorderScreen';
import { colors } from './theme';

const Stack = createNativeStackNavigator<RouteParams>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};
const SCREEN_OPTIONS = {
  headerShown: false,
  statusBarStyle: 'dark',
  animation: 'fade',
  animationDuration: 250,
  // By default iOS 26 swipes back from anywhere, which takes over a drag on a slider.
  fullScreenGestureEnabled: false,
} as const;
const TRIP_SCREENS = ['Journey', 'Arrival'];
const UNGUARDED_SCREENS = [...TRIP_SCREENS, 'Home', 'Album'];

/** `isRecovering` is true when this mount follows a render error. */
export function Navigation({ isRecovering }: { isRecovering: boolean }): ReactElement {
  const { tripController, soundController, parentPass } = useRuntime();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [initialRouteName] = useState(() => {
    if (!isRecovering) return tripController.launchScreen;
    return tripController.getSnapshot() ? 'Journey' : 'Home';
  });

  const [currentScreenName, setCurrentScreenName] = useState<string>(initialRouteName);
  const hasPass = useObservable(parentPass);

  function handleScreenChange(): void {
    const screenName = navigationRef.getCurrentRoute()?.name ?? initialRouteName;
    setCurrentScreenName(screenName);
    soundController.setChildScreenVisible(TRIP_SCREENS.includes(screenName));
    if (UNGUARDED_SCREENS.includes(screenName)) parentPass.revokePass();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onReady={handleScreenChange}
      onStateChange={handleScreenChange}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Album" component={AlbumScreen} />
        <Stack.Group screenOptions={{ gestureEnabled: false, statusBarHidden: true }}>
          <Stack.Screen name="Journey" component={JourneyScreen} />
          <Stack.Screen name="Arrival" component={ArrivalScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}>
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="TripPreview" component={TripPreviewScreen} />
          <Stack.Screen name="Timer" component={TimerScreen} />
          <Stack.Screen name="Chooser" component={ChooserScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="VoiceRecorder" component={VoiceRecorderScreen} />
          {/* A back swipe would take over the drag that positions the photo. */}
          <Stack.Screen
            name="PhotoCrop"
            component={PhotoCropScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="ChildLockGuide" component={ChildLockGuideScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <TouchBlocker key={`${currentScreenName} ${hasPass}`} />
    </NavigationContainer>
  );
}
