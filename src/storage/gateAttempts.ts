import { createObservableValue, type WritableValue } from '../domain/observableValue';
import { gateAttemptsSchema, NO_ATTEMPTS, type GateAttempts } from '../domain/parentGate';
import { selectRows, type StorageContext } from './sql';

/** The attempts at the parent gate. They are kept in memory even when they cannot be saved. */
export function createGateAttempts(context: StorageContext): WritableValue<GateAttempts> {
  const [storedAttempts] = selectRows(context, gateAttemptsSchema, 'SELECT * FROM parentGate');
  const attempts = createObservableValue(storedAttempts ?? NO_ATTEMPTS);

  attempts.subscribe(() => {
    const { wrongAnswerCount, lockedAtMs } = attempts.getSnapshot();
    try {
      context.database.execute(
        'INSERT OR REPLACE INTO parentGate (id, wrongAnswerCount, lockedAtMs) VALUES (1, ?, ?)',
        [wrongAnswerCount, lockedAtMs],
      );
    } catch (error) {
      // A full disk must not lock the parent out.
      context.logger.logWarning('Failed to save the parent gate attempts', error);
    }
  });
  return attempts;
}
