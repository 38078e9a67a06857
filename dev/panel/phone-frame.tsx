import { format } from 'date-fns/format';
import type { ReactElement, RefObject, SyntheticEvent } from 'react';

import { PHONE_WINDOW_NAME, SAFE_AREA_INSETS } from '../preview/device-settings';

/**
 * A page cannot set a frame's env(safe-area-inset-*) values, so this rule overrides the element
 * that measures them. A frame that fills a narrow window has no status bar, and so no insets.
 */
const INSET_RULE = `.has-insets [style*='safe-area-inset-top'] {
  padding: ${SAFE_AREA_INSETS.top}px 0 ${SAFE_AREA_INSETS.bottom}px !important;
}`;

function applySafeAreaInsets({ currentTarget: frame }: SyntheticEvent<HTMLIFrameElement>): void {
  const frameDocument = frame.contentDocument;
  if (!frameDocument) return;
  frameDocument.head.insertAdjacentHTML('beforeend', `<style>${INSET_RULE}</style>`);
  const updateInsets = (): void =>
    void frameDocument.body.classList.toggle('has-insets', frame.clientWidth < window.innerWidth);
  frame.contentWindow?.addEventListener('resize', updateInsets);
  updateInsets();
}

interface PhoneFrameProps {
  frameRef: RefObject<HTMLIFrameElement | null>;
  /** Null while the app is not running. */
  url: string | null;
  epochMs: number | undefined;
}

/** An iframe gives the app a phone-sized window, so its modals and dimensions need no changes. */
export function PhoneFrame({ frameRef, url, epochMs }: PhoneFrameProps): ReactElement {
  return (
    <main className="phone">
      {url !== null && (
        <iframe
          ref={frameRef}
          name={PHONE_WINDOW_NAME}
          title="Bombina"
          src={url}
          onLoad={applySafeAreaInsets}
        />
      )}
      <div className="system-bars" aria-hidden>
        <time>{epochMs !== undefined && format(epochMs, 'HH:mm')}</time>
        <span className="battery" />
        <span className="home-indicator" />
      </div>
      <span className="camera-cutout" />
    </main>
  );
}
