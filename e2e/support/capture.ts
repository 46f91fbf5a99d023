import { createI18n } from '../../src/i18n/createI18n';
import { auditScreen } from './auditScreen';
import { expect, test as base } from './fixtures';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const ANIMATION_SETTLE_MS = 500;

/** Choose with `VARIANTS=dark,ja npm run capture-screenshots`, or `VARIANTS=all`. */
const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  retro: { themeName: 'retro' },
  midnight: { themeName: 'midnight' },
  blossom: { themeName: 'blossom' },
  'no-artwork': { hasArtwork: false },
  es: { language: 'es', width: 320, height: 640 },
  pt: { language: 'pt-BR' },
  ja: { language: 'ja' },
  'large-text': { textScale: 2 },
  unfolded: { width: 840, height: 900 },
  tablet: { width: 1180, height: 820 },
};

const selection = process.env.VARIANTS ?? 'light';
const variantNames = selection === 'all' ? Object.keys(VARIANTS) : selection.split(',');

/**
 * Defines a capture for each selected variant. `run` gets the test fixtures, `t` to find controls
 * in the variant's language, and `capture(name)`, which writes output/screenshots/<variant>/<name>.png
 * and fails the test if the screen has an accessibility violation or a text fault.
 */
export function defineCapture(title, run) {
  for (const variantName of variantNames) {
    const {
      width = 390,
      height = 844,
      language = 'en',
      colorScheme = 'light',
      textScale = 1,
      themeName,
      hasArtwork = true,
    } = VARIANTS[variantName];
    base.describe(variantName, () => {
      base.use({
        viewport: { width, height },
        colorScheme,
        launchDefaults: {
          textScale,
          themeName,
          locale: { languageTags: [language], uses24HourClock: language !== 'en' },
        },
      });

      base(title, async ({ page, phone, addPhone, server }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

        if (!hasArtwork) {
          await page.route(`${server.url}/artwork/**`, route => route.fulfill({ status: 404 }));
        }

        async function capture(name) {
          await page.waitForTimeout(ANIMATION_SETTLE_MS);
          await page.waitForFunction(
            () =>
              document.fonts.status === 'loaded' &&
              [...document.images].every(image => image.complete),
          );
          await page.waitForTimeout(ANIMATION_SETTLE_MS);
          await page.screenshot({ path: `output/screenshots/${variantName}/${name}.png` });
          expect.soft(await auditScreen(page), `faults of ${variantName}/${name}`).toEqual([]);
        }
        await run({ page, phone, addPhone, server, capture, t: createI18n(language).t });
      });
    });
  }
}
