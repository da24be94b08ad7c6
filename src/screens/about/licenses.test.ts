import { dependencies } from '../../../package.json';
import licenses from './licenses.json';

test('every dependency has a licence: run `npm run generate:licenses` after adding one', () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
