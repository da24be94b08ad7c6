import { z } from 'zod';
import { REWARD_CARD_IDS, type RewardCardId } from '../domain/rewardCards';
import { selectRows, type StorageContext } from './sql';

const earnedCardSchema = z.object({
  id: z.string(),
  rewardCardId: z.enum(REWARD_CARD_IDS),
  tripId: z.string(),
  earnedAt: z.iso.datetime(),
});

export type EarnedCard = z.infer<typeof earnedCardSchema>;

/** Newest first. */
export function listEarnedCards(context: StorageContext): EarnedCard[] {
  return selectRows(context, earnedCardSchema, 'SELECT * FROM earnedCards ORDER BY rowid DESC');
}

export function listOwnedCardIds(context: StorageContext): RewardCardId[] {
  return selectRows(
    context,
    earnedCardSchema.pick({ rewardCardId: true }),
    'SELECT DISTINCT rewardCardId FROM earnedCards',
  ).map((row) => row.rewardCardId);
}

/** Adds the card of the saved, arrived trip `tripId` to the album, unless it is there already. */
export function saveEarnedCard({ database, random }: StorageContext, tripId: string): void {
  database.execute(
    `INSERT INTO earnedCards (id, rewardCardId, tripId, earnedAt)
     SELECT ?, rewardCardId, id, arrivedAt FROM trips WHERE id = ?
     ON CONFLICT (tripId) DO NOTHING`,
    [random.createUuid(), tripId],
  );
}
