import { Dimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../src/theme';

/** Imitates the phone's text size setting, which the web renderer ignores. */
export function applyTextScale(scale: number): void {
  const scaledElements = new WeakSet<Element>();

  function scaleNewElements() {
    // Text inside a picture, such as a widget's preview, does not scale on the phone either.
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea'),
    ].filter(element => !scaledElements.has(element) && !element.closest('[role="img"]'));
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [parseFloat(fontSize), parseFloat(lineHeight)] as const;
    });
    elements.forEach((element, index) => {
      const [fontSize, lineHeight] = sizes[index]!;
      // The renderer drops `maxFontSizeMultiplier`, so bars are recognised by their roles.
      const isBarText = element.closest('[role="tablist"], [role="banner"] > [role="heading"]');
      const factor = isBarText ? Math.min(scale, MAX_BAR_FONT_SCALE) : scale;
      element.style.fontSize = `${fontSize * factor}px`;
      element.style.lineHeight = lineHeight ? `${lineHeight * factor}px` : '';
      scaledElements.add(element);
    });
  }

  if (scale !== 1) {
    // The renderer always reports a `fontScale` of 1, which layouts read.
    Dimensions.get('window').fontScale = scale;
    Dimensions.addEventListener('change', ({ window }) => (window.fontScale = scale));
    new MutationObserver(scaleNewElements).observe(document.body, {
      childList: true,
      subtree: true,
    });
  }
}
