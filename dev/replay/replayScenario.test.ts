import { replayScenario, type ReplayFrame } from './replayScenario';
import { createReplayServices } from './replayServices';
import { scenarioSchema } from './scenario';
import arrival from './scenarios/arrival.json';
import interruptions from './scenarios/interruptions.json';
import timer from './scenarios/timer.json';

async function listFrames(scenario: unknown): Promise<ReplayFrame[]> {
  const services = await createReplayServices({ logWarning: () => {} });
  const frames = [];
  for await (const frame of replayScenario(scenarioSchema.parse(scenario), services)) {
    frames.push(frame);
  }
  return frames;
}

test('there is one frame for each second, written after its events', async () => {
  const frames = await listFrames(arrival);
  expect(frames).toHaveLength(121);
  expect(frames[60]).toEqual({
    atSec: 60,
    state: 'active',
    stepsRevealed: 5,
    currentEtaSec: 600,
    displayedMinutes: 10,
    isOfflineIconVisible: false,
    voiceSlots: ['progress'],
    routeRequestCount: 2,
    earnedCardCount: 0,
  });
});

test('a trip is planned until its first estimate', async () => {
  const frames = await listFrames({ ...interruptions, durationSec: 2 });
  expect(frames.map((frame) => frame.state)).toEqual(['planned', 'planned', 'active']);
});

test('an ended trip keeps its pieces in the frames', async () => {
  const frames = await listFrames(interruptions);
  expect(frames.at(-1)).toMatchObject({ state: 'ended', stepsRevealed: 3, earnedCardCount: 0 });
});

test('a timer that is paused for a minute arrives a minute late', async () => {
  const frames = await listFrames(timer);
  expect(frames.find((frame) => frame.state === 'arrived')?.atSec).toBe(660);
});

test('an invalid scenario is refused with the path of the field', () => {
  const events = [{ atSec: 0, type: 'position', lat: 91, lon: 0 }];
  const result = scenarioSchema.safeParse({ ...arrival, events });
  expect(result.error?.issues).toMatchObject([{ path: ['events', 0, 'lat'] }]);
});
