import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';

const FACE_RADIUS = 40;
const HOUR_ANGLES = Array.from({ length: 12 }, (_, hour) => hour * 30);

/** The sector that ends at twelve o'clock and covers `fraction` of the face. */
function getWedgePath(fraction: number): string {
  // An arc whose ends coincide draws nothing, so a full wedge stops just short.
  const angle = Math.min(fraction, 0.9999) * 2 * Math.PI;
  const x = -FACE_RADIUS * Math.sin(angle);
  const y = -FACE_RADIUS * Math.cos(angle);
  const largeArcFlag = fraction > 0.5 ? 1 : 0;
  return `M0 0V${-FACE_RADIUS}A${FACE_RADIUS} ${FACE_RADIUS} 0 ${largeArcFlag} 0 ${x} ${y}Z`;
}

interface AlarmClockProps {
  size: number;
  remainingFraction: number;
  rimColor: string;
}

export function AlarmClock({ size, remainingFraction, rimColor }: AlarmClockProps): ReactElement {
  const handAngle = 360 * (1 - remainingFraction);
  return (
    <Svg width={size} height={size} viewBox="-60 -60 120 120">
      {[-38, 38].map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Circle cy={-67} r={4} fill={colors.buttonPrimaryEdge} />
          <Path d="M-17 -49a17 17 0 0 1 34 0Z" fill={colors.buttonPrimary} />
        </G>
      ))}
      <Path
        d="M-26 41L-36 55M26 41L36 55"
        stroke={rimColor}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Circle r={52} fill={rimColor} />
      <Circle r={45} fill={colors.surface} />
      <Path d={getWedgePath(remainingFraction)} fill={colors.clockWedge} />
      {HOUR_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M0 -35V-30"
          transform={`rotate(${angle})`}
          stroke={angle >= handAngle ? colors.surface : colors.surfaceMutedEdge}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
      <Path
        d="M0 0V-35"
        transform={`rotate(${handAngle})`}
        stroke={colors.textPrimary}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle r={7.5} fill={colors.textPrimary} />
      <Circle r={3} fill={colors.buttonPrimary} />
    </Svg>
  );
}
