import { useEffect, useState } from 'react';
import { useRuntime } from '../../appContext';
import { useMediaContext } from '../../components/useMediaContext';
import {
  createRecordingController,
  type RecordingController,
} from '../../media/recordingController';

/** A controller whose recording is cancelled when the screen closes. */
export function useRecordingController(): RecordingController {
  const context = useMediaContext();
  const { parentPass } = useRuntime();
  const [controller] = useState(() =>
    createRecordingController({
      ...context,
      voiceRecorder: {
        ...context.voiceRecorder,
        requestPermission: () => parentPass.keepPassDuring(context.voiceRecorder.requestPermission),
      },
    }),
  );
  useEffect(() => controller.cancelRecording, [controller]);
  return controller;
}
