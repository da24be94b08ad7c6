import type { AppDriver } from '../../../test/browser/appDriver';
import { seedCards } from '../../../test/seedData';
import type { Scenario } from '../scenario';

function openAlbum(app: AppDriver): Promise<void> {
  return app.pressControl(app.t('album.title'));
}

export const albumScenarios: Scenario[] = [
  { name: 'album-empty', reachState: openAlbum },
  { name: 'album-oneCard', seed: (context) => seedCards(context, 1), reachState: openAlbum },
  { name: 'album-cards', seed: (context) => seedCards(context, 11), reachState: openAlbum },
  { name: 'album-1000Cards', seed: (context) => seedCards(context, 1000), reachState: openAlbum },
  {
    name: 'album-cardDetail',
    seed: (context) => seedCards(context, 5),
    async reachState(app) {
      await openAlbum(app);
      // Only a card's label has a comma, before its date.
      await app.pressControl(',');
    },
  },
];
