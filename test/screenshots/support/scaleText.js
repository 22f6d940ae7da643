/**
 * Runs in the page and imitates a phone's text size setting, which react-native-web lacks.
 * As on a phone, icons, the tab bar's labels and SVG text keep their size.
 */
export function scaleText(factor) {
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

  function scaleNewElements() {
    for (const element of document.querySelectorAll('#root *')) {
      if (scaledElements.has(element) || !isScalable(element) || inheritsScaledSize(element)) {
        continue;
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight =
        lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`;
      scaledElements.add(element);
    }
  }
  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
