const STYLE_SHEET = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;

/**
 * A phone keeps the layout of a covered screen, but the browser's navigator sets `display: none`.
 * FlashList would then measure each row as 0 high, and mount all of them.
 */
export function keepScreenLayouts(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = STYLE_SHEET;
  document.head.append(styleElement);
}
