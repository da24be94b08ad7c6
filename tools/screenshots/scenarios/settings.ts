import type { Scenario } from '../scenario';
import {
  createScenario,
  openSettings,
  pressText,
  SAMPLE_DATA_OPTIONS,
  scrollToText,
  type Step,
} from './stepLists';
import { enableChildLock, previewTrip } from './steps';

function openChooser(kind: 'puzzle' | 'voice' | 'background'): Step[] {
  return [(app) => previewTrip(app), (app) => app.pressControl(app.t(`preview.${kind}`))];
}

const OPEN_ABOUT_STEPS = [openSettings, pressText('about.title')];
const OPEN_GUIDE_STEPS = [openSettings, pressText('lock.title')];

export const settingsScenarios: Scenario[] = [
  createScenario('settings-default', [openSettings]),
  createScenario(
    'settings-voice',
    [openSettings, scrollToText('sections.voice')],
    SAMPLE_DATA_OPTIONS,
  ),
  createScenario(
    'settings-privacy',
    [openSettings, scrollToText('sections.trips')],
    SAMPLE_DATA_OPTIONS,
  ),
  createScenario(
    'settings-clearHistory',
    [openSettings, pressText('history.clear')],
    SAMPLE_DATA_OPTIONS,
  ),
  createScenario('settings-deleteAll', [openSettings, pressText('deleteAll.title')]),
  createScenario('chooser-puzzle', openChooser('puzzle')),
  createScenario('chooser-voice', openChooser('voice')),
  createScenario('chooser-background', openChooser('background')),

  createScenario('about-default', OPEN_ABOUT_STEPS),
  createScenario('about-licenses', [
    ...OPEN_ABOUT_STEPS,
    pressText('about.licensesRow'),
    (app) => app.pressControl('Phosphor Icons'),
    scrollToText('about.mapTitle'),
  ]),

  createScenario('childLockGuide-ios', OPEN_GUIDE_STEPS),
  createScenario('childLockGuide-android', OPEN_GUIDE_STEPS, { platform: 'android' }),
  createScenario('childLockGuide-on', [enableChildLock, ...OPEN_GUIDE_STEPS]),
];
