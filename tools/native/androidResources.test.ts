import { findAndroidResourceProblems } from './androidResources';

const referringFiles = {
  'AndroidManifest.xml': '<application android:icon="@mipmap/ic_launcher" />',
  'MainActivity.kt': 'setTheme(R.style.BootTheme)',
};

test('accepts references to a file resource and to a value resource', () => {
  const problems = findAndroidResourceProblems({
    ...referringFiles,
    'res/mipmap-hdpi/ic_launcher.png': '',
    'res/values/styles.xml': '<style name="BootTheme" />',
  });
  expect(problems).toEqual([]);
});

test('reports references to missing resources', () => {
  expect(findAndroidResourceProblems(referringFiles)).toEqual([
    'AndroidManifest.xml refers to the missing resource mipmap/ic_launcher',
    'MainActivity.kt refers to the missing resource style/BootTheme',
  ]);
});
