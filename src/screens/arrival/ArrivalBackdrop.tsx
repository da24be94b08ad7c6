import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import hill from '../../../assets/images/scenery/arrival-hill.webp';
import bunting from '../../../assets/images/scenery/bunting.webp';
import { Picture } from '../../components/Picture';
import { useLayout } from '../../components/useLayout';
import { colors } from '../../theme';
import { getArrivalLayout } from './arrivalLayout';

const RAY_COUNT = 14;
const STRIP = { width: 1400, buntingHeight: 110, hillHeight: 200 };

function getRaysPath(centerX: number, centerY: number, radius: number): string {
  function getPoint(turns: number): string {
    const angle = 2 * Math.PI * turns;
    return `${centerX + radius * Math.cos(angle)} ${centerY + radius * Math.sin(angle)}`;
  }
  return Array.from(
    { length: RAY_COUNT },
    (_, index) =>
      `M${centerX} ${centerY}L${getPoint(index / RAY_COUNT)}L${getPoint((index + 0.5) / RAY_COUNT)}Z`,
  ).join('');
}

/** Arrival's static backdrop: rays from behind the picture, bunting and a hill. */
export function ArrivalBackdrop(): ReactElement {
  const screenLayout = useLayout();
  const { width, height, insets, isShort } = screenLayout;
  const { picture, cardColumn, scale } = getArrivalLayout(screenLayout);
  const minScale = width / STRIP.width;
  const buntingScale = Math.max(minScale, scale * (isShort ? 0.6 : 0.95));
  const hillScale = Math.max(minScale, (cardColumn.bottom + 100 + 50 * scale) / STRIP.hillHeight);

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={getRaysPath(
            picture.left + picture.size / 2,
            picture.top + picture.size / 2,
            width + height,
          )}
          fill={colors.sunray}
        />
      </Svg>
      <Picture
        source={bunting}
        width={STRIP.width * buntingScale}
        height={STRIP.buntingHeight * buntingScale}
        style={{ marginTop: insets.top / 2 - 8 }}
      />
      <Picture
        source={hill}
        width={STRIP.width * hillScale}
        height={STRIP.hillHeight * hillScale}
        style={styles.hill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', overflow: 'hidden', backgroundColor: colors.sunlight },
  hill: { position: 'absolute', bottom: -1 },
});
