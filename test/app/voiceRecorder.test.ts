import { act, screen } from '@testing-library/react-native';
import { loadCustomVoiceSet, saveClip } from '../../src/storage/voiceSets';
import { pressButton, pressControl } from '../appActions';
import { listVoiceClips } from '../appQueries';
import type { TestServices } from '../createTestServices';
import { advanceTime } from '../renderApp';
import { addBackgroundReport, renderSettings } from './settingsActions';

const OLD_CLIP = { path: 'old.wav', durationSec: 6 };

function seedStartClip(services: TestServices): void {
  services.mediaFiles.paths.add(OLD_CLIP.path);
  saveClip(services, 'start', OLD_CLIP);
}

async function renderRecorder(prepare?: (services: TestServices) => void): Promise<TestServices> {
  const services = await renderSettings(prepare);
  await pressButton(/^Record your own voice/);
  return services;
}

async function recordClip(): Promise<void> {
  await pressButton('Start recording');
  await pressButton('Stop and save');
}

test('the voice "Yours" opens the recorder while nothing is recorded', async () => {
  await renderSettings();
  await pressControl('radio', 'Yours');
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

test('a recorded slot shows its duration', async () => {
  await renderRecorder();
  await recordClip();
  expect(screen.getByText('Recorded · 3 s')).toBeOnTheScreen();
});

test('the next empty slot opens after a recording', async () => {
  const services = await renderRecorder();
  await recordClip();
  await recordClip();
  expect(Object.keys(loadCustomVoiceSet(services)?.clips ?? {})).toEqual(['start', 'progress']);
});

test('a recording selects the voice "Yours"', async () => {
  await renderRecorder();
  await recordClip();
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: 'Yours' })).toBeChecked();
});

test('the elapsed time shows during a recording', async () => {
  const services = await renderRecorder();
  await pressButton('Start recording');
  await advanceTime(5);
  await act(() => services.voiceRecorder.emitSamples(Float32Array.of(0.5)));
  expect(screen.getByText('Recording · 5 of 8 s')).toBeOnTheScreen();
});

test('the other slots are disabled during a recording', async () => {
  await renderRecorder(seedStartClip);
  await pressButton('Start recording');
  expect(screen.getByRole('button', { name: 'Play: Start' })).toBeDisabled();
});

test('a cancelled re-recording keeps the old clip', async () => {
  const services = await renderRecorder(seedStartClip);
  await pressButton('Record again: Start');
  await pressButton('Start recording');
  await pressButton('Cancel the recording');
  expect(loadCustomVoiceSet(services)?.clips).toEqual({ start: OLD_CLIP });
});

test('a failed recording says so', async () => {
  await renderRecorder(({ voiceRecorder }) => (voiceRecorder.failingStep = 'stop'));
  await recordClip();
  expect(screen.getByText(/didn’t record/)).toBeOnTheScreen();
});

test('leaving the screen releases the microphone', async () => {
  const services = await renderRecorder();
  await pressButton('Start recording');
  await pressButton('Back');
  expect(services.voiceRecorder.isRecording).toBe(false);
});

test('a clip can be played', async () => {
  const services = await renderRecorder(seedStartClip);
  await pressButton('Play: Start');
  expect(listVoiceClips(services)).toEqual([OLD_CLIP.path]);
});

test('starting a recording stops the clip that is playing', async () => {
  const services = await renderRecorder(seedStartClip);
  await pressButton('Play: Start');
  await pressButton('Start recording');
  expect(services.audioPlayer.playedClips).toMatchObject([{ state: 'aborted' }]);
});

test('an unreadable clip says so', async () => {
  const services = await renderRecorder(seedStartClip);
  services.audioPlayer.unreadableNames.add(OLD_CLIP.path);
  await pressButton('Play: Start');
  expect(screen.getByText(/can’t be played/)).toBeOnTheScreen();
});

test('deleting a clip deletes its file', async () => {
  const services = await renderRecorder(seedStartClip);
  await pressButton('Delete: Start');
  await pressButton('Delete');
  expect(services.mediaFiles.paths.size).toBe(0);
});

test('the permission dialog does not end the parent pass', async () => {
  await renderRecorder((services) => {
    services.voiceRecorder.requestPermission = addBackgroundReport(services, async () => true);
  });
  await pressButton('Start recording');
  expect(screen.getByRole('button', { name: 'Stop and save' })).toBeOnTheScreen();
});

describe('without the permission', () => {
  async function denyPermission(): Promise<TestServices> {
    const services = await renderRecorder();
    services.voiceRecorder.isPermissionGranted = false;
    await pressButton('Start recording');
    return services;
  }

  test('the screen says that the built-in voices still work', async () => {
    await denyPermission();
    expect(screen.getByText(/built-in voices still work/)).toBeOnTheScreen();
  });

  test('the screen links to the system settings', async () => {
    const services = await denyPermission();
    await pressButton('Open phone settings');
    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });
});
