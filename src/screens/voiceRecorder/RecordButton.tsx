import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { RaisedPressable } from '../../components/RaisedPressable';
import { MAX_RECORDING_SEC } from '../../domain/voiceSet';
import { colors } from '../../theme';

const BUTTON_SIZE = 72;
const RING_SIZE = 112;
const RING_RADIUS = 51;
/** The fraction of a second that is left blank at each end of its segment. */
const SEGMENT_INSET = 0.16;

function getRingPoint(timeSec: number): string {
  const angle = (2 * Math.PI * timeSec) / MAX_RECORDING_SEC;
  const center = RING_SIZE / 2;
  return `${center + RING_RADIUS * Math.sin(angle)} ${center - RING_RADIUS * Math.cos(angle)}`;
}

const SEGMENT_PATHS = Array.from({ length: MAX_RECORDING_SEC }, (_, second) => {
  const start = getRingPoint(second + SEGMENT_INSET);
  const end = getRingPoint(second + 1 - SEGMENT_INSET);
  return `M${start}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end}`;
});

interface RecordButtonProps {
  isRecording: boolean;
  elapsedSec: number;
  onPress: () => void;
}

/** A button inside a ring that fills by one segment each second. */
export function RecordButton({
  isRecording,
  elapsedSec,
  onPress,
}: RecordButtonProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        {SEGMENT_PATHS.map((path, second) => (
          <Path
            key={second}
            d={path}
            stroke={second < elapsedSec ? colors.clockWedge : colors.surfaceMutedEdge}
            strokeWidth={8}
            strokeLinecap="round"
            fill="none"
          />
        ))}
      </Svg>
      <RaisedPressable
        aria-label={isRecording ? t('recorder.stop') : t('recorder.start')}
        onPress={onPress}
        color={isRecording ? colors.danger : colors.buttonPrimary}
        edgeColor={isRecording ? colors.dangerEdge : colors.buttonPrimaryEdge}
        radius={BUTTON_SIZE / 2}
        faceStyle={styles.face}
      >
        <Icon
          name={isRecording ? 'stop' : 'microphone'}
          size={34}
          color={isRecording ? colors.textOnDark : colors.textPrimary}
        />
      </RaisedPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  face: { width: BUTTON_SIZE, height: BUTTON_SIZE, alignItems: 'center', justifyContent: 'center' },
});
