import { screen } from '@testing-library/react-native';
import { listPlaces } from '../../src/storage/places';
import {
  chooseFromParentMenu,
  passGate,
  pickPlace,
  pressButton,
  previewTrip,
  reportEta,
  startTimerTrip,
} from '../appActions';
import { getMinutesLeft, getPieceCount } from '../appQueries';
import { advanceTime, renderApp } from '../renderApp';
import { seedPlaces } from '../seedData';

test('Trip Preview refreshes its estimate every minute', async () => {
  const services = await renderApp();
  await previewTrip();

  await reportEta(services, 900);
  await advanceTime(2);

  expect(screen.getByText('15 min')).toBeVisible();
});

test('a timer trip to a saved place marks it as used', async () => {
  const services = await renderApp((context) =>
    seedPlaces(context, ['Willow Farm', 'Seaside Zoo']),
  );
  await pressButton(/^Seaside Zoo/);
  await passGate();
  await pressButton('Use a timer instead');

  await pressButton('Start');

  expect(listPlaces(services)[0].label).toBe('Seaside Zoo, Exampletown');
});

test('a timer chosen through "Change destination" can keep the pieces', async () => {
  await renderApp();
  await startTimerTrip(10);
  await advanceTime(300);
  await chooseFromParentMenu(/^Change destination/);
  await pressButton('Use a timer instead');

  await pressButton('Keep this puzzle');

  expect([getPieceCount(), getMinutesLeft()]).toEqual([5, 30]);
});

test('Start offers the card of a trip that arrived during the set-up', async () => {
  await renderApp();
  await startTimerTrip(5);
  await chooseFromParentMenu(/^Change destination/);
  await pickPlace('Willow Farm');
  await advanceTime(300);
  await pressButton('Start');

  await pressButton('See the card');

  expect(screen.getByLabelText('Turn over your card')).toBeVisible();
});
