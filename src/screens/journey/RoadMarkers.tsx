import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { PIECE_COUNT } from '../../domain/trip/limits';
import { colors } from '../../theme';

interface RoadMarkersProps {
  width: number;
  radius: number;
  filledCount: number;
}

/** One marker for each piece, after a small dot for the start. */
export const RoadMarkers = memo(function RoadMarkers({
  width,
  radius,
  filledCount,
}: RoadMarkersProps): ReactElement {
  const inset = radius + 2;
  const stepWidth = (width - 2 * inset) / PIECE_COUNT;
  const markerNumbers = Array.from({ length: PIECE_COUNT }, (_, index) => index + 1);

  return (
    <Svg width={width} height={2 * inset} viewBox={`${-inset} ${-inset} ${width} ${2 * inset}`}>
      <Path
        d={`M0 0H${PIECE_COUNT * stepWidth}`}
        stroke={colors.roadMarker}
        strokeOpacity={0.45}
        strokeWidth={radius * 0.55}
      />
      <Path
        d={`M0 0H${filledCount * stepWidth}`}
        stroke={colors.buttonPrimary}
        strokeWidth={radius * 0.6}
      />
      <Circle r={radius * 0.6} fill={colors.buttonPrimary} />
      {markerNumbers.map((number) => (
        <Circle
          key={number}
          cx={number * stepWidth}
          r={radius}
          fill={number <= filledCount ? colors.buttonPrimary : colors.textDisplay}
          stroke={number <= filledCount ? colors.buttonPrimary : colors.roadMarker}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
});
