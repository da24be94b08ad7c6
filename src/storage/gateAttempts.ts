import { gateAttemptsSchema, NO_ATTEMPTS, type GateAttempts } from '../domain/parentGate';
import { selectRows, type StorageContext } from './sql';

export function loadGateAttempts(context: StorageContext): GateAttempts {
  return selectRows(context, gateAttemptsSchema, 'SELECT * FROM parentGate')[0] ?? NO_ATTEMPTS;
}

export function saveGateAttempts({ database }: StorageContext, attempts: GateAttempts): void {
  database.execute(
    'INSERT OR REPLACE INTO parentGate (id, wrongAnswerCount, lockedAtMs) VALUES (1, ?, ?)',
    [attempts.wrongAnswerCount, attempts.lockedAtMs],
  );
}
