import { findFontProblems } from './fonts';

const fonts = { 'A.ttf': Buffer.from('version 2') };

test('accepts a font that both platforms have', () => {
  expect(findFontProblems(fonts, fonts, ['A.ttf'])).toEqual([]);
});

test('reports an outdated Android copy', () => {
  expect(findFontProblems(fonts, { 'A.ttf': Buffer.from('version 1') }, ['A.ttf'])).toEqual([
    'Android has no identical copy of A.ttf',
  ]);
});

test('reports a font that Info.plist omits', () => {
  expect(findFontProblems(fonts, fonts, [])).toEqual(['UIAppFonts in Info.plist lacks A.ttf']);
});
