import type {Page} from '@playwright/test';

interface FontScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

interface Fiber {
  memoizedProps: FontScalingProps | null;
  return: Fiber | null;
}

/**
 * Scales the rendered text as a phone's text size setting does. A browser has
 * no such setting and react-native-web drops the props that limit it, so they
 * are read from each element's React fiber. `fontScale` 1 restores the text.
 */
export async function setFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.evaluate(
    scale => window.preview.environment.device.fontScale.setValue(scale),
    fontScale,
  );
  await page.evaluate(scale => {
    function findScalingProps(element: Element): FontScalingProps {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber$'),
      )?.[1];
      while (
        fiber &&
        fiber.memoizedProps?.maxFontSizeMultiplier === undefined
      ) {
        fiber = fiber.return;
      }
      if (!fiber?.memoizedProps) {
        throw new Error(`no maxFontSizeMultiplier on "${element.textContent}"`);
      }
      return fiber.memoizedProps;
    }

    const sheet = new CSSStyleSheet();
    document.adoptedStyleSheets = [sheet];
    if (scale === 1) {
      return;
    }

    const elements = document.querySelectorAll<HTMLElement>(
      'main :is([dir], [dir="auto"] span, input, textarea)',
    );
    const texts = [...elements].map((element, index) => {
      element.dataset.textIndex = String(index);
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight, ...findScalingProps(element)};
    });

    function scaleText(text: (typeof texts)[number], multiplier: number) {
      sheet.insertRule(
        `[data-text-index="${text.element.dataset.textIndex}"] {
          font-size: calc(${text.fontSize} * ${multiplier}) !important;
          line-height: calc(${text.lineHeight} * ${multiplier}) !important;
        }`,
        sheet.cssRules.length,
      );
    }

    function getMultiplier(props: FontScalingProps): number {
      return props.allowFontScaling === false
        ? 1
        : Math.min(scale, props.maxFontSizeMultiplier ?? scale);
    }

    texts.forEach(text => scaleText(text, getMultiplier(text)));
    for (const text of texts) {
      const {clientWidth, scrollWidth} = text.element;
      if (text.adjustsFontSizeToFit && scrollWidth > clientWidth) {
        const fitRatio = (clientWidth - 1) / scrollWidth;
        scaleText(text, getMultiplier(text) * fitRatio);
      }
    }
  }, fontScale);
}
