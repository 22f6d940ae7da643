/**
 * Runs in the page and imitates a phone's text size setting, which react-native-web lacks.
 * As on a phone, icons, the tab bar's labels and SVG text keep their size.
 */
export function scaleText(textScale) {
  const scaledElements = new WeakSet();
  const hasOwnText = (element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const isScalable = (element) =>
    hasOwnText(element) &&
    !element.closest('svg, [role="tablist"] a') &&
    !/ionicons/i.test(getComputedStyle(element).fontFamily);
  const inheritsScaledSize = (element) =>
    scaledElements.has(element.parentElement) &&
    getComputedStyle(element).fontSize === getComputedStyle(element.parentElement).fontSize;

  /** react-native-web drops this prop, so it is read from the component that rendered the element. */
  function findMaxMultiplier(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  function scaleNewElements() {
    for (const element of document.querySelectorAll('body :not(script, noscript)')) {
      if (scaledElements.has(element) || !isScalable(element) || inheritsScaledSize(element)) {
        continue;
      }
      const factor = Math.min(textScale, findMaxMultiplier(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight =
        lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`;
      scaledElements.add(element);
    }
  }
  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
