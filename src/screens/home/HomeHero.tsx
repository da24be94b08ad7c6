import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import car from '../../../assets/images/car/whole.webp';
import scenery from '../../../assets/images/scenery/home.webp';
import { AppText } from '../../components/AppText';
import { Picture } from '../../components/Picture';
import { SkyGradient } from '../../components/SkyGradient';
import { colors } from '../../theme';

// The scene's design size, and the positions of the car and the wordmark above its bottom edge.
const SCENERY = { width: 1400, height: 330 };
const CAR = { width: 320, height: 240, bottom: 54 };
const VISIBLE_WIDTH = 390;
const WORDMARK_BOTTOM = 312;
const WORDMARK_HEIGHT = 92;
export const HERO_ASPECT_RATIO = VISIBLE_WIDTH / (WORDMARK_BOTTOM + WORDMARK_HEIGHT);

interface HomeHeroProps {
  width: number;
  height: number;
  /** The part of `height` that the status bar and the buttons need. */
  topMargin: number;
}

/** The app's name above Bear and Bunny's car. */
export function HomeHero({ width, height, topMargin }: HomeHeroProps): ReactElement {
  const { t } = useTranslation();
  const fittedWidth = Math.min(width, (height - topMargin) * HERO_ASPECT_RATIO);
  const scale = fittedWidth / VISIBLE_WIDTH;
  const wordmarkProps = {
    variant: 'wordmark',
    color: colors.textDisplay,
    align: 'center',
  } as const;

  return (
    <View style={[styles.hero, { width, height }]}>
      <SkyGradient />
      <Picture source={scenery} width={SCENERY.width * scale} height={SCENERY.height * scale} />
      <Picture
        source={car}
        width={CAR.width * scale}
        height={CAR.height * scale}
        style={[styles.overlay, { bottom: CAR.bottom * scale }]}
      />
      <View accessible role="heading" style={[styles.overlay, { bottom: WORDMARK_BOTTOM * scale }]}>
        <AppText {...wordmarkProps} fixedSize={30 * scale} style={{ marginBottom: -4 * scale }}>
          {t('home.wordmarkTop')}
        </AppText>
        <AppText {...wordmarkProps} fixedSize={54 * scale}>
          {t('home.wordmarkBottom')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  overlay: { position: 'absolute' },
});
