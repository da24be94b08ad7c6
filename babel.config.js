const path = require('node:path');

const ENTRY_FILES = ['index.js', 'dev/index.ts'].map((file) => path.join(__dirname, file));

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod 4 uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // The plugin inlines every variable that a file reads, so it runs on the entry points alone.
      // Under Jest they read the real `process.env`, since its cache would keep an inlined value.
      test: (filename, { envName }) => envName !== 'test' && ENTRY_FILES.includes(filename),
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
