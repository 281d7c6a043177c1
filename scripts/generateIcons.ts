// Derives every launcher icon and launch logo from assets/logo.svg. Run `npm run generate:icons`.
import { readFileSync, writeFileSync } from 'node:fs';

import { DOMParser } from '@xmldom/xmldom';
import sharp from 'sharp';

type AssetImage = { filename: string; scale: string; size?: string };

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Noticlair/Images.xcassets';
const BACKGROUND_COLOR = '#4B3FC9';
const LOGO_SIZE = 48;
const LAUNCH_LOGO_POINTS = 128;
const LEGACY_ANDROID_ICON_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const logoSvg = readFileSync('assets/logo.svg', 'utf8');

const renderPng = (content: string, pixelSize: number) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">${content}</svg>`,
    ),
  ).png();

const centerLogo = (sizePercent: number) => {
  const offset = (100 - sizePercent) / 2;
  return logoSvg.replace(
    '<svg',
    `<svg x="${offset}" y="${offset}" width="${sizePercent}" height="${sizePercent}"`,
  );
};

const readAssetImages = (setName: string): AssetImage[] =>
  JSON.parse(readFileSync(`${IOS_ASSET_DIRECTORY}/${setName}/Contents.json`, 'utf8')).images;

const writeIosImages = async () => {
  for (const { filename, scale, size } of readAssetImages('AppIcon.appiconset')) {
    // The App Store refuses an icon with an alpha channel.
    await renderPng(centerLogo(76), parseFloat(String(size)) * parseFloat(scale))
      .flatten({ background: BACKGROUND_COLOR })
      .toFile(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${filename}`);
  }
  for (const { filename, scale } of readAssetImages('LaunchLogo.imageset')) {
    await renderPng(centerLogo(100), LAUNCH_LOGO_POINTS * parseFloat(scale)).toFile(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/${filename}`,
    );
  }
};

/** Android 7 has no adaptive icons. */
const writeLegacyAndroidIcons = async () => {
  const content = `<circle cx="50" cy="50" r="46" fill="${BACKGROUND_COLOR}"/>${centerLogo(62)}`;
  for (const [density, pixelSize] of Object.entries(LEGACY_ANDROID_ICON_PIXELS)) {
    await renderPng(content, pixelSize).toFile(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
    );
  }
};

/** One drawable serves as the adaptive foreground, the monochrome layer and the launch logo. */
const writeAndroidVector = () => {
  const logo = new DOMParser().parseFromString(logoSvg, 'image/svg+xml').documentElement;
  if (!logo) {
    throw new Error('assets/logo.svg has no root element.');
  }
  const paths = Array.from(logo.getElementsByTagName('path')).map(
    path => `        <path
            android:fillColor="${path.getAttribute('fill') ?? '#00000000'}"
            android:pathData="${path.getAttribute('d')}"
            android:strokeColor="${logo.getAttribute('stroke')}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${logo.getAttribute('stroke-width')}" />`,
  );
  const offset = (108 - LOGO_SIZE) / 2;
  writeFileSync(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
    `<!-- Generated from assets/logo.svg by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="${offset}" android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
};

const generateIcons = async () => {
  writeAndroidVector();
  await writeLegacyAndroidIcons();
  await writeIosImages();
};

generateIcons();
