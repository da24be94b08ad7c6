import { useEffect, useState } from 'react';
import { useRuntime, useServices } from '../../appContext';
import {
  addWrongAnswer,
  countRemainingTries,
  getAnswer,
  getLockoutSec,
  NO_ATTEMPTS,
  pickChallenge,
  type GateAttempts,
  type GateChallenge,
} from '../../domain/parentGate';
import { loadGateAttempts, saveGateAttempts } from '../../storage/gateAttempts';

interface ParentGateState {
  challenge: GateChallenge;
  /** Null until an answer has been wrong. */
  remainingTryCount: number | null;
  lockoutSec: number;
  submitAnswer: (answer: number) => void;
}

export function useParentGate(): ParentGateState {
  const services = useServices();
  const { clock, random, haptics, logger } = services;
  const { parentPass } = useRuntime();
  const [challenge, setChallenge] = useState(() => pickChallenge(random.getFraction()));
  const [attempts, setAttempts] = useState(() => loadGateAttempts(services));
  const [nowMs, setNowMs] = useState(clock.getWallTimeMs);
  const lockoutSec = getLockoutSec(attempts, nowMs);

  useEffect(() => {
    if (lockoutSec === 0) return;
    return clock.scheduleTimeout(() => setNowMs(clock.getWallTimeMs()), 1000);
  }, [clock, lockoutSec, nowMs]);

  function recordAttempts(nextAttempts: GateAttempts): void {
    setAttempts(nextAttempts);
    try {
      saveGateAttempts(services, nextAttempts);
    } catch (error) {
      // A full disk must not lock the parent out, and the count in memory still applies.
      logger.logWarning('Saving the parent gate attempts failed', error);
    }
  }

  function submitAnswer(answer: number): void {
    if (answer === getAnswer(challenge)) {
      recordAttempts(NO_ATTEMPTS);
      parentPass.grantPass();
      return;
    }
    const answeredAtMs = clock.getWallTimeMs();
    haptics.playFeedback('warning');
    recordAttempts(addWrongAnswer(attempts, answeredAtMs));
    setNowMs(answeredAtMs);
    setChallenge(pickChallenge(random.getFraction(), challenge));
  }

  const remainingTryCount = attempts.wrongAnswerCount > 0 ? countRemainingTries(attempts) : null;
  return { challenge, remainingTryCount, lockoutSec, submitAnswer };
}
