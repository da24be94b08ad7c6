import { act, fireEvent, screen } from '@testing-library/react-native';
import { createI18n } from '../../src/i18n/createI18n';
import { loadPreferences } from '../../src/storage/preferences';
import { listSearchEntries, saveSearchEntry } from '../../src/storage/searchEntries';
import {
  chooseFromParentMenu,
  pressButton,
  pressControl,
  previewTrip,
  startTrip,
} from '../appActions';
import { listVoiceClips } from '../appQueries';
import type { TestServices } from '../createTestServices';
import { advanceTime, relaunchApp, renderApp } from '../renderApp';
import { seedCards, seedPlaces } from '../seedData';
import { solveGateSum } from '../solveGateSum';
import { openSettings, renderSettings } from './settingsActions';

function countAllRows({ database }: TestServices): number {
  return database
    .execute("SELECT name FROM sqlite_master WHERE type = 'table'")
    .flatMap(({ name }) => database.execute(`SELECT * FROM ${name}`)).length;
}

async function deleteAllData(): Promise<void> {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

describe('preferences', () => {
  test.each([
    ['radio', 'Space', { puzzleImageId: 'space' }],
    ['radio', 'Beach', { backgroundId: 'beach' }],
    ['radio', 'Mint', { backgroundId: 'mint' }],
    ['radio', 'Bear', { voiceSetId: 'bear' }],
    ['radio', 'Miles', { unit: 'mi' }],
    ['switch', 'Music', { musicOn: false }],
    ['switch', 'Voice messages', { voiceOn: false }],
  ] as const)('the %s "%s" stores its preference', async (role, name, expected) => {
    const services = await renderSettings();
    await pressControl(role, name);
    expect(loadPreferences(services)).toEqual(expected);
  });

  test('a choice is still selected after a restart', async () => {
    const services = await renderSettings();
    await pressControl('radio', 'Space');
    await relaunchApp(services);
    await openSettings();
    expect(screen.getByRole('radio', { name: 'Space' })).toBeChecked();
  });

  test('a failed save is shown', async () => {
    const services = await renderSettings();
    services.database.execute('PRAGMA query_only = ON');
    await pressControl('radio', 'Space');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  test('a choice in the chooser shows on Trip Preview', async () => {
    await renderApp();
    await previewTrip();
    await pressButton(/^Puzzle/);
    await pressControl('radio', 'Space');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: /^Puzzle.*Space/ })).toBeOnTheScreen();
  });
});

describe('sound', () => {
  test('choosing a voice plays a sample of it', async () => {
    const services = await renderSettings();
    await pressControl('radio', 'Bear');
    expect(listVoiceClips(services)).toEqual([expect.stringContaining('bear/greeting')]);
  });

  test('the volume slider sets the gain of the music', async () => {
    const services = await renderSettings();
    await fireEvent(screen.getByLabelText('Music volume'), 'valueChange', 0.25);
    expect(services.audioPlayer.getMusicGain()).toBe(0.25);
  });

  test('the music preview stops when another screen opens', async () => {
    const services = await renderSettings();
    await pressButton('Listen to the music');
    expect(services.audioPlayer.isMusicPlaying()).toBe(true);
    await pressButton(/^About/);
    expect(services.audioPlayer.isMusicPlaying()).toBe(false);
  });

  test('a note says that the voices speak English on a German phone without a voice', async () => {
    const { t } = createI18n(['de']);
    await renderApp(({ locale }) => (locale.languageTags = ['de-DE']));
    await pressButton(t('home.settings'));
    const answer = solveGateSum(t, screen.getByTestId('gate-sum').children.join(''));
    for (const digit of String(answer)) await pressButton(digit);
    await pressButton(t('gate.submit'));
    expect(screen.getByText(t('voices.languageTitle', { ns: 'settings' }))).toBeOnTheScreen();
  });

  test('there is no language note while the voices speak the language of the app', async () => {
    await renderSettings();
    expect(screen.queryByText('Bunny and Bear speak English')).toBeNull();
  });
});

test('the search history can be cleared', async () => {
  const services = await renderSettings((context) => saveSearchEntry(context, 'zoo'));
  await pressButton(/^Clear search history/);
  await pressButton('Clear');
  expect(listSearchEntries(services)).toEqual([]);
});

describe('"Delete all data"', () => {
  test('deletes every row and file', async () => {
    const services = await renderSettings((context) => {
      seedPlaces(context, ['Seaside Zoo']);
      seedCards(context, 2);
      context.mediaFiles.paths.add('photo.jpg');
    });
    await deleteAllData();
    expect(countAllRows(services)).toBe(0);
    expect(services.mediaFiles.paths.size).toBe(0);
  });

  test('ends the open trip, which is not saved again', async () => {
    const services = await renderApp();
    await startTrip();
    await chooseFromParentMenu(/^Home screen/);
    await openSettings();
    await deleteAllData();
    await advanceTime(120);
    expect(countAllRows(services)).toBe(0);
  });

  test('deletes nothing when it is cancelled', async () => {
    const services = await renderSettings((context) => seedCards(context, 1));
    const rowCount = countAllRows(services);
    await pressButton('Delete all data');
    await pressButton('Cancel');
    expect(countAllRows(services)).toBe(rowCount);
  });

  test('says so when a file cannot be deleted', async () => {
    const services = await renderSettings((context) => context.mediaFiles.paths.add('photo.jpg'));
    services.mediaFiles.deleteFile = () => Promise.reject(new Error('EACCES'));
    await deleteAllData();
    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });
});

describe('the child lock guide', () => {
  test.each([
    ['ios', /Turn on Guided Access/],
    ['android', /Turn on app pinning/],
  ] as const)('shows the steps for %s', async (platform, expectedStep) => {
    await renderSettings(({ system }) => (system.platform = platform));
    await pressButton(/^Child lock/);
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  test('warns about emergency calls', async () => {
    await renderSettings();
    await pressButton(/^Child lock/);
    expect(screen.getByText(/blocks emergency calls and Crash Detection/)).toBeOnTheScreen();
  });

  test('follows the state of the lock', async () => {
    const services = await renderSettings();
    await pressButton(/^Child lock/);
    await act(() => services.childLock.setValue(true));
    expect(screen.getByText('The child lock is on')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('credits OpenStreetMap', async () => {
    await renderSettings();
    await pressButton(/^About/);
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('shows the text of a licence', async () => {
    await renderSettings();
    await pressButton(/^About/);
    await pressButton('Fonts, icons, sounds and software');
    await pressButton('Nunito');
    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
