import type { ImageRequireSource } from 'react-native';
import beachForeground from '../../assets/images/backgrounds/beach/foreground.webp';
import beachLandscape from '../../assets/images/backgrounds/beach/landscape.webp';
import beachSky from '../../assets/images/backgrounds/beach/sky.webp';
import beachThumbnail from '../../assets/images/backgrounds/beach/thumbnail.webp';
import farmForeground from '../../assets/images/backgrounds/farm/foreground.webp';
import farmLandscape from '../../assets/images/backgrounds/farm/landscape.webp';
import farmSky from '../../assets/images/backgrounds/farm/sky.webp';
import farmThumbnail from '../../assets/images/backgrounds/farm/thumbnail.webp';
import meadowForeground from '../../assets/images/backgrounds/meadow/foreground.webp';
import meadowLandscape from '../../assets/images/backgrounds/meadow/landscape.webp';
import meadowSky from '../../assets/images/backgrounds/meadow/sky.webp';
import meadowThumbnail from '../../assets/images/backgrounds/meadow/thumbnail.webp';
import nightForeground from '../../assets/images/backgrounds/night/foreground.webp';
import nightLandscape from '../../assets/images/backgrounds/night/landscape.webp';
import nightSky from '../../assets/images/backgrounds/night/sky.webp';
import nightThumbnail from '../../assets/images/backgrounds/night/thumbnail.webp';
import snowForeground from '../../assets/images/backgrounds/snow/foreground.webp';
import snowLandscape from '../../assets/images/backgrounds/snow/landscape.webp';
import snowSky from '../../assets/images/backgrounds/snow/sky.webp';
import snowThumbnail from '../../assets/images/backgrounds/snow/thumbnail.webp';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { content } from '../i18n/en/content';

type BackgroundId = keyof typeof content.backgrounds;

interface SceneBackground {
  kind: 'scene';
  id: BackgroundId;
  /** Whether the minutes need light digits. */
  isDark: boolean;
  sky: ImageRequireSource;
  landscape: ImageRequireSource;
  foreground: ImageRequireSource;
  thumbnail: ImageRequireSource;
}

interface ColorBackground {
  kind: 'color';
  id: BackgroundId;
  color: string;
  groundColor: string;
}

export type Background = SceneBackground | ColorBackground;

const DEFAULT_BACKGROUND: Background = {
  kind: 'scene',
  id: DEFAULT_PREFERENCES.backgroundId,
  isDark: false,
  sky: meadowSky,
  landscape: meadowLandscape,
  foreground: meadowForeground,
  thumbnail: meadowThumbnail,
};

export const NIGHT_BACKGROUND: Background = {
  kind: 'scene',
  id: 'night',
  isDark: true,
  sky: nightSky,
  landscape: nightLandscape,
  foreground: nightForeground,
  thumbnail: nightThumbnail,
};

export const BACKGROUNDS: Background[] = [
  DEFAULT_BACKGROUND,
  {
    kind: 'scene',
    id: 'beach',
    isDark: false,
    sky: beachSky,
    landscape: beachLandscape,
    foreground: beachForeground,
    thumbnail: beachThumbnail,
  },
  {
    kind: 'scene',
    id: 'snow',
    isDark: false,
    sky: snowSky,
    landscape: snowLandscape,
    foreground: snowForeground,
    thumbnail: snowThumbnail,
  },
  {
    kind: 'scene',
    id: 'farm',
    isDark: false,
    sky: farmSky,
    landscape: farmLandscape,
    foreground: farmForeground,
    thumbnail: farmThumbnail,
  },
  NIGHT_BACKGROUND,
  { kind: 'color', id: 'blue', color: '#A9E1F7', groundColor: '#7CC8EA' },
  { kind: 'color', id: 'mint', color: '#BDEBC8', groundColor: '#8FD6A4' },
  { kind: 'color', id: 'pink', color: '#FFC4D0', groundColor: '#FF9FB2' },
  { kind: 'color', id: 'yellow', color: '#FFE28A', groundColor: '#FFCB3D' },
  { kind: 'color', id: 'peach', color: '#FFD0AE', groundColor: '#FFB07C' },
  { kind: 'color', id: 'lilac', color: '#D9CFFB', groundColor: '#B9AAF3' },
];

/** The background with `backgroundId`, or the default one. */
export function getBackground(backgroundId: string): Background {
  return BACKGROUNDS.find((background) => background.id === backgroundId) ?? DEFAULT_BACKGROUND;
}
