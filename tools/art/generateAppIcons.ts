// Renders tools/art/app-icon/*.svg to the iOS app icon and the Android launcher icons.
// Usage: npm run generate:app-icons
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_DIRECTORY = path.join(__dirname, 'app-icon');
const ANDROID_RESOURCE_DIRECTORY = path.join(__dirname, '../../android/app/src/main/res');
const IOS_ICON_DIRECTORY = path.join(
  __dirname,
  '../../ios/ChildTravelTime/Images.xcassets/AppIcon.appiconset',
);

const IOS_ICON_PIXELS = 1024;
const IOS_ICON_FILE = 'AppIcon.png';
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
// An adaptive layer is 108 dp. Launchers show its central 72 dp and never mask the central 66 dp.
const LAYER_DP = 108;
const VIEWPORT_DP = 72;
const SAFE_ZONE_DP = 66;

const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

function renderSource(sourceName: string, size: number): Promise<Buffer> {
  return sharp(path.join(SOURCE_DIRECTORY, `${sourceName}.svg`))
    .resize(size)
    .toBuffer();
}

/** A transparent adaptive layer of `layerSize` pixels, with the source inside its safe zone. */
async function renderLogoLayer(sourceName: string, layerSize: number): Promise<Buffer> {
  const logo = await renderSource(sourceName, Math.round((layerSize * SAFE_ZONE_DP) / LAYER_DP));
  return sharp({
    create: { width: layerSize, height: layerSize, channels: 4, background: 'transparent' },
  })
    .composite([{ input: logo }])
    .png()
    .toBuffer();
}

/** The logo on the background's viewport, as one square of `IOS_ICON_PIXELS`. */
async function renderSquareIcon(): Promise<Buffer> {
  const layerSize = (IOS_ICON_PIXELS * LAYER_DP) / VIEWPORT_DP;
  const margin = (layerSize - IOS_ICON_PIXELS) / 2;
  return sharp(await renderSource('background', layerSize))
    .extract({ left: margin, top: margin, width: IOS_ICON_PIXELS, height: IOS_ICON_PIXELS })
    .composite([{ input: await renderSource('splash-logo', IOS_ICON_PIXELS) }])
    .toBuffer();
}

function roundCorners(squareIcon: Buffer, size: number, radius: number): Promise<Buffer> {
  const dimensions = `width="${size}" height="${size}"`;
  const mask = `<svg ${dimensions}><rect ${dimensions} rx="${radius}"/></svg>`;
  return sharp(squareIcon)
    .resize(size)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function writeFiles(
  directory: string,
  contentsByFileName: Record<string, Buffer | string>,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    await writeFile(path.join(directory, fileName), contents);
  }
}

async function writeIosIcon(squareIcon: Buffer): Promise<void> {
  const size = `${IOS_ICON_PIXELS}x${IOS_ICON_PIXELS}`;
  const manifest = {
    images: [{ filename: IOS_ICON_FILE, idiom: 'universal', platform: 'ios', size }],
    info: { author: 'xcode', version: 1 },
  };
  await writeFiles(IOS_ICON_DIRECTORY, {
    // App Store Connect rejects an icon that has an alpha channel.
    [IOS_ICON_FILE]: await sharp(squareIcon).removeAlpha().toBuffer(),
    'Contents.json': `${JSON.stringify(manifest, null, 2)}\n`,
  });
}

async function writeAndroidIcons(squareIcon: Buffer): Promise<void> {
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    const legacySize = LEGACY_ICON_DP * pixelsPerDp;
    const layerSize = LAYER_DP * pixelsPerDp;
    await writeFiles(path.join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${density}`), {
      'ic_launcher.png': await roundCorners(squareIcon, legacySize, legacySize / 6),
      'ic_launcher_round.png': await roundCorners(squareIcon, legacySize, legacySize / 2),
      'ic_launcher_background.png': await renderSource('background', layerSize),
      'ic_launcher_foreground.png': await renderLogoLayer('splash-logo', layerSize),
      'ic_launcher_monochrome.png': await renderLogoLayer('monochrome', layerSize),
    });
  }
  await writeFiles(path.join(ANDROID_RESOURCE_DIRECTORY, 'mipmap-anydpi-v26'), {
    'ic_launcher.xml': ADAPTIVE_ICON_XML,
    'ic_launcher_round.xml': ADAPTIVE_ICON_XML,
  });
}

async function generateAppIcons(): Promise<void> {
  const squareIcon = await renderSquareIcon();
  await writeIosIcon(squareIcon);
  await writeAndroidIcons(squareIcon);
}

void generateAppIcons();
