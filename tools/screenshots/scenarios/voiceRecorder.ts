import { openRecorder } from '../../../test/browser/settingsSteps';
import type { Scenario } from '../scenario';
import {
  createScenario,
  pressText,
  SAMPLE_DATA_OPTIONS,
  waitForText,
  type Step,
} from './stepLists';
import { failWrites } from './steps';

const waitForRecording: Step = (app) =>
  app.waitForText(app.t('recorder.recording', { ns: 'settings', seconds: 2, max: 8 }));

const denyMicrophone: Step = ({ page }) =>
  page.evaluate(`navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))`);

const START_RECORDING_STEPS = [openRecorder, pressText('recorder.start')];

export const voiceRecorderScenarios: Scenario[] = [
  createScenario('voiceRecorder-empty', [openRecorder]),
  createScenario('voiceRecorder-recording', [...START_RECORDING_STEPS, waitForRecording], {
    ...SAMPLE_DATA_OPTIONS,
    isTransient: true,
  }),
  createScenario('voiceRecorder-failed', [
    openRecorder,
    failWrites,
    pressText('recorder.start'),
    waitForRecording,
    pressText('recorder.stop'),
    waitForText('recorder.failed'),
  ]),
  createScenario('voiceRecorder-denied', [
    denyMicrophone,
    ...START_RECORDING_STEPS,
    waitForText('recorder.deniedTitle'),
  ]),
  createScenario(
    'voiceRecorder-delete',
    [openRecorder, pressText('recorder.delete')],
    SAMPLE_DATA_OPTIONS,
  ),
];
