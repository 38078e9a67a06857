/**
 * On a phone, a covered screen keeps its layout. In a browser the router sets `display: none`, so
 * FlashList measures every row as 0 high, renders all of them and loses its scroll position.
 */
export function keepCoveredScreensLaidOut(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
  `;
  document.head.append(styleElement);
}
