import { useEffect, useState } from 'react';
import { useRuntime, useServices } from '../../appContext';

const ANSWER_DURATION_MS = 5000;

/** "How much longer?": the voice answers, and the answer stays visible for a few seconds. */
export function useTimeQuestion(): { isAnswerVisible: boolean; requestAnswer: () => void } {
  const { soundController } = useRuntime();
  const { haptics } = useServices();
  const [isAnswerVisible, setIsAnswerVisible] = useState(false);

  useEffect(() => {
    if (!isAnswerVisible) return;
    const timeoutId = setTimeout(() => setIsAnswerVisible(false), ANSWER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isAnswerVisible]);

  function requestAnswer(): void {
    haptics.playFeedback('tap');
    soundController.announceRemainingTime();
    setIsAnswerVisible(true);
  }

  return { isAnswerVisible, requestAnswer };
}
