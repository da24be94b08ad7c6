import { BEAR_CLIPS } from '../../src/content/clips/bear';
import { BUNNY_CLIPS } from '../../src/content/clips/bunny';
import measurements from './measurements.json';
import { listClips } from './voiceScript';

// If one of these fails after a change to the English script, run `npm run generate:audio`.
describe.each([
  ['bunny', BUNNY_CLIPS],
  ['bear', BEAR_CLIPS],
] as const)('%s', (voiceId, bundledClips) => {
  test('every line of the script has a bundled clip', () => {
    expect(Object.keys(bundledClips)).toEqual(listClips(voiceId).map(({ clipName }) => clipName));
  });

  test('every clip was made from the current text of its line', () => {
    const generatedTexts = measurements.voices
      .filter(({ name }) => name.startsWith(`${voiceId}/`))
      .map(({ text }) => text);
    expect(generatedTexts).toEqual(listClips(voiceId).map(({ text }) => text));
  });
});
