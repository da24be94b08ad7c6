import type { Scenario } from '../scenario';
import { albumScenarios } from './album';
import { arrivalScenarios } from './arrival';
import { crashScenarios } from './crash';
import { gateScenarios } from './gate';
import { homeScenarios } from './home';
import { journeyScenarios } from './journey';
import { parentMenuScenarios } from './parentMenu';
import { photoScenarios } from './photos';
import { savedPlaceScenarios } from './savedPlaces';
import { searchScenarios } from './search';
import { settingsScenarios } from './settings';
import { timerScenarios } from './timer';
import { tripPreviewScenarios } from './tripPreview';
import { voiceRecorderScenarios } from './voiceRecorder';

export const ALL_SCENARIOS: Scenario[] = [
  ...homeScenarios,
  ...gateScenarios,
  ...searchScenarios,
  ...tripPreviewScenarios,
  ...timerScenarios,
  ...journeyScenarios,
  ...parentMenuScenarios,
  ...arrivalScenarios,
  ...albumScenarios,
  ...crashScenarios,
  ...settingsScenarios,
  ...photoScenarios,
  ...voiceRecorderScenarios,
  ...savedPlaceScenarios,
];
