import { useEffect, useState } from 'react';
import { useObservable, useRuntime, useServices } from '../../appContext';
import {
  addWrongAnswer,
  countRemainingAttempts,
  getAnswer,
  getLockoutSec,
  NO_ATTEMPTS,
  pickChallenge,
  type GateChallenge,
} from '../../domain/parentGate';

interface ParentGateState {
  challenge: GateChallenge;
  /** Null until an answer has been wrong. */
  remainingTryCount: number | null;
  lockoutSec: number;
  submitAnswer: (answer: number) => void;
}

export function useParentGate(): ParentGateState {
  const { clock, random, haptics } = useServices();
  const { parentPass, gateAttempts } = useRuntime();
  const [challenge, setChallenge] = useState(() => pickChallenge(random.getFraction()));
  const attempts = useObservable(gateAttempts);
  const [nowMs, setNowMs] = useState(clock.getWallTimeMs);
  const lockoutSec = getLockoutSec(attempts, nowMs);

  useEffect(() => {
    if (lockoutSec === 0) return;
    return clock.scheduleTimeout(() => setNowMs(clock.getWallTimeMs()), 1000);
  }, [clock, lockoutSec, nowMs]);

  function submitAnswer(answer: number): void {
    if (answer === getAnswer(challenge)) {
      gateAttempts.setValue(NO_ATTEMPTS);
      parentPass.grantPass();
      return;
    }
    const answeredAtMs = clock.getWallTimeMs();
    haptics.playFeedback('warning');
    gateAttempts.setValue(addWrongAnswer(attempts, answeredAtMs));
    setNowMs(answeredAtMs);
    setChallenge(pickChallenge(random.getFraction(), challenge));
  }

  const remainingTryCount = attempts.wrongAnswerCount > 0 ? countRemainingAttempts(attempts) : null;
  return { challenge, remainingTryCount, lockoutSec, submitAnswer };
}
