import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import plainLandscape from '../../../assets/images/backgrounds/plain/landscape.webp';
import { Picture } from '../../components/Picture';
import { useLayout } from '../../components/useLayout';
import type { Background } from '../../content/backgrounds';
import { colors } from '../../theme';
import { getJourneyLayout } from './journeyLayout';

const LANDSCAPE_ASPECT_RATIO = 1400 / 200;

interface SceneryProps {
  background: Background;
  /** When false, the ground fills the road's area. */
  hasRoad: boolean;
}

/** Journey's static layers: sky, landscape, road and foreground. */
export const Scenery = memo(function Scenery({ background, hasRoad }: SceneryProps): ReactElement {
  const screenLayout = useLayout();
  const { track, landscapeHeight, scale } = getJourneyLayout(screenLayout);
  const isScene = background.kind === 'scene';
  const landscapeWidth = Math.max(screenLayout.width, landscapeHeight * LANDSCAPE_ASPECT_RATIO);
  // The landscape's middle has its landmarks, so it goes behind the track and not behind the board.
  const landscapeLeft = Math.min(0, track.left + track.width / 2 - landscapeWidth / 2);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scenery]}>
      <View style={{ height: track.top, backgroundColor: isScene ? colors.sky : background.color }}>
        {isScene && (
          <Picture source={background.sky} width="100%" height="100%" resizeMode="cover" />
        )}
        <Picture
          source={isScene ? background.landscape : plainLandscape}
          width={landscapeWidth}
          height={landscapeWidth / LANDSCAPE_ASPECT_RATIO}
          resizeMode="cover"
          style={[styles.landscape, { left: landscapeLeft }]}
        />
      </View>
      {hasRoad && (
        <View
          style={[
            styles.road,
            { height: track.height, borderTopWidth: 4 * scale, borderBottomWidth: 4 * scale },
          ]}
        />
      )}
      <View style={[styles.ground, !isScene && { backgroundColor: background.groundColor }]}>
        {isScene && (
          <Picture source={background.foreground} width="100%" height="100%" resizeMode="cover" />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scenery: { overflow: 'hidden' },
  landscape: { position: 'absolute', bottom: -1 },
  road: { backgroundColor: colors.road, borderColor: colors.background },
  ground: { flex: 1 },
});
