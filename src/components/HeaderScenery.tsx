import type { ReactElement } from 'react';
import { StyleSheet, View, type ImageRequireSource } from 'react-native';
import hills from '../../assets/images/scenery/header.webp';
import { colors } from '../theme';
import { PageCurve } from './PageCurve';
import { Picture } from './Picture';
import { SkyGradient } from './SkyGradient';
import { useLayout } from './useLayout';

const HILLS_WIDTH = 1400;
const HILLS_HEIGHT = 120;
/** How far the grass continues behind the screen's first panel. */
const PANEL_OVERLAP = 40;

/** A picture above the first panel, with its size in points at scale 1. */
export interface HeroPicture {
  source: ImageRequireSource;
  width: number;
  height: number;
  /** How far its bottom reaches over the panel's top edge. */
  bottomOverflow?: number;
}

interface HeaderSceneryProps {
  hero?: HeroPicture[];
  /** Leaves only the page's curved edge. */
  isCollapsed: boolean;
}

/** The hills under a parent screen's title. With `hero`, the next element overlaps the grass. */
export function HeaderScenery({ hero, isCollapsed }: HeaderSceneryProps): ReactElement {
  const { width, height, isTablet } = useLayout();

  if (!hero || isCollapsed) {
    const hasHills = !isCollapsed && height >= 600;
    const hillsHeight = Math.max(64, (width / HILLS_WIDTH) * HILLS_HEIGHT);
    return (
      <View style={[styles.scenery, styles.withoutHero, { height: hasHills ? hillsHeight : 16 }]}>
        {hasHills && <SkyGradient />}
        {hasHills && <Hills height={hillsHeight} />}
        <PageCurve />
      </View>
    );
  }

  const phoneScale = height < 700 ? 0.7 : 1;
  const scale = isTablet ? 1.3 : phoneScale;
  const heroHeight =
    Math.max(...hero.map((picture) => picture.height - (picture.bottomOverflow ?? 0))) * scale;
  return (
    <>
      <View style={[styles.scenery, styles.withHero, { height: heroHeight + PANEL_OVERLAP }]}>
        <SkyGradient />
        <Hills height={Math.max(heroHeight, (width / HILLS_WIDTH) * HILLS_HEIGHT)} />
        <View style={styles.grass} />
        <PageCurve />
      </View>
      <View style={[styles.hero, { height: heroHeight }]}>
        {hero.map((picture, index) => (
          <Picture
            key={index}
            source={picture.source}
            width={picture.width * scale}
            height={picture.height * scale}
            style={{ marginBottom: -(picture.bottomOverflow ?? 0) * scale }}
          />
        ))}
      </View>
    </>
  );
}

function Hills({ height }: { height: number }): ReactElement {
  return <Picture source={hills} width={(height / HILLS_HEIGHT) * HILLS_WIDTH} height={height} />;
}

const styles = StyleSheet.create({
  scenery: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.sky,
  },
  withoutHero: { marginBottom: 8 },
  withHero: { marginBottom: -PANEL_OVERLAP },
  grass: {
    alignSelf: 'stretch',
    height: PANEL_OVERLAP - 8,
    marginTop: -1,
    backgroundColor: colors.grass,
  },
  hero: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 20,
    pointerEvents: 'none',
  },
});
