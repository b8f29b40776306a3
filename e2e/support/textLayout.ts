import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: unknown;
  return: Fiber | null;
}

/**
 * Sizes the rendered text as a phone with `fontScale` does. react-native-web ignores the props
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, and passes none to the
 * DOM, so they are read from each element's React fiber.
 */
export async function applyNativeTextSizes(page: Page, fontScale: number): Promise<void> {
  await page.locator('[dir="auto"]').evaluateAll((elements, systemScale) => {
    const MIN_FITTED_FONT_SIZE = 4;

    function getTextProps(element: Element): TextProps {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber: Fiber | null = fiberEntry?.[1].return;
      const props = {};
      // The components between an element and its parent element include its Text.
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return)
        Object.assign(props, fiber.memoizedProps);
      return props;
    }

    const texts = elements.map((element) => ({ element, props: getTextProps(element) }));
    for (const { element, props } of texts) {
      if (props.allowFontScaling === false) continue;
      // A class sets the unscaled size.
      element.style.removeProperty('font-size');
      element.style.removeProperty('line-height');
      const scale = Math.min(systemScale, props.maxFontSizeMultiplier ?? systemScale);
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
    for (const { element } of texts.filter(({ props }) => props.adjustsFontSizeToFit)) {
      const range = document.createRange();
      range.selectNodeContents(element);
      let fontSize = parseFloat(getComputedStyle(element).fontSize);
      while (
        range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.01 &&
        fontSize > MIN_FITTED_FONT_SIZE
      ) {
        fontSize -= 0.25;
        element.style.fontSize = `${fontSize}px`;
      }
    }
  }, fontScale);
}

/** Returns the visible texts that end in an ellipsis. */
export function listTruncatedTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"]:not(input, textarea)')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .filter((element) => getComputedStyle(element).textOverflow === 'ellipsis')
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth ||
            element.scrollHeight > element.clientHeight + 4,
        )
        .map((element) => element.textContent),
    );
}
