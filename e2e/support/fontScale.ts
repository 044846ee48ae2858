import type { BrowserContext } from '@playwright/test';

/** The part of React's internal node for a component that is read here. */
interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/**
 * Runs in the page. react-native-web drops the two props that limit font
 * scaling, so they are read from the components that render each element.
 */
function scaleText(fontScale: number): void {
  function findScaleLimit(element: Element): number | undefined {
    const [, hostFiber] = (Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber$'),
    ) ?? []) as [string?, Fiber?];
    let fiber = hostFiber?.return;
    while (fiber && !(fiber.stateNode instanceof Element)) {
      const props = fiber.memoizedProps;
      const limit =
        props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      if (limit) {
        return limit;
      }
      fiber = fiber.return;
    }
    return undefined;
  }

  function setScale(element: HTMLElement, scale: number): void {
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }

  new MutationObserver(() => {
    setScale(document.documentElement, fontScale);
    for (const element of document.querySelectorAll<HTMLElement>('[dir]')) {
      const limit = findScaleLimit(element);
      if (limit !== undefined) {
        setScale(element, Math.min(limit, fontScale));
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Scales text as a phone's text size setting does. `context` must have the `isMobile` option. */
export async function emulateFontScale(
  context: BrowserContext,
  fontScale: number,
): Promise<void> {
  await context.addInitScript(scaleText, fontScale);
}
