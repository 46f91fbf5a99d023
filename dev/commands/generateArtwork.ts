// Writes the icons, the splash image and the widget previews into android/, ios/ and server/.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { drawIcon, drawNextEventPreview, drawUpcomingEventsPreview } from '../artwork/drawArtwork';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Dexday/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_ICON_POINTS = 112;
const ROUNDED_ICON = drawIcon({ markSize: 66, cornerRadius: 22.5 });

function renderSvg(svg: string, width: number) {
  return sharp(Buffer.from(svg)).resize({ width }).png({ compressionLevel: 9 });
}

async function writeImage(outputPath: string, image: ReturnType<typeof renderSvg>): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
}

async function writeAndroidImages(): Promise<void> {
  const writeResource = (name: string, svg: string, width: number) =>
    writeImage(`${ANDROID_DIRECTORY}/${name}.png`, renderSvg(svg, width));

  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const launcherName = `mipmap-${density}/ic_launcher`;
    await writeResource(launcherName, ROUNDED_ICON, 48 * scale);
    // A launcher may crop the 108 dp layers to a circle of 66 dp.
    await writeResource(`${launcherName}_foreground`, drawIcon({ markSize: 43 }), 108 * scale);
    await writeResource(`${launcherName}_background`, drawIcon({ cornerRadius: 0 }), 108 * scale);
    await writeResource(
      `drawable-${density}/ic_notification`,
      drawIcon({ markSize: 96 }),
      24 * scale,
    );
  }
  await writeResource('drawable-nodpi/widget_next_event_preview', drawNextEventPreview(), 400);
  await writeResource(
    'drawable-nodpi/widget_upcoming_events_preview',
    drawUpcomingEventsPreview(),
    800,
  );
}

async function writeIosImages(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  const appIcon = renderSvg(drawIcon({ markSize: 66, cornerRadius: 0 }), 1024).removeAlpha();
  await writeImage(`${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, appIcon);
  for (const scale of [2, 3]) {
    const splashIcon = renderSvg(ROUNDED_ICON, SPLASH_ICON_POINTS * scale);
    await writeImage(`${IOS_DIRECTORY}/SplashIcon.imageset/icon@${scale}x.png`, splashIcon);
  }
}

void Promise.all([
  writeAndroidImages(),
  writeIosImages(),
  writeImage('server/public/icon.png', renderSvg(ROUNDED_ICON, 192)),
]);
