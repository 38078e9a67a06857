import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { useFonts } from 'expo-font';
import { useRef, useState, type ReactElement } from 'react';

import { clearBrowserStorage } from '../preview/browser-storage';
import { ControlPanel } from './control-panel';
import { PhoneFrame } from './phone-frame';
import { usePhoneState } from './use-phone-state';

import './workbench.css';

/** The page around the app: the phone's frame and the control panel. */
export function Workbench(): ReactElement {
  useFonts({ PanelTitle: RobotoSlab_700Bold });
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launchUrl, setLaunchUrl] = useState<string | null>(window.location.href);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [phone, refreshPhone] = usePhoneState(frameRef);

  async function relaunchApp(): Promise<void> {
    await phone?.driver.saveStorage();
    frameRef.current?.contentWindow?.location.replace('/');
  }

  async function erasePhone(): Promise<void> {
    setLaunchUrl(null);
    await clearBrowserStorage();
    setLaunchUrl('/');
  }

  return (
    <div className="workbench" data-panel-open={isPanelOpen}>
      <PhoneFrame frameRef={frameRef} url={launchUrl} epochMs={phone?.epochMs} />
      <button
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        {isPanelOpen ? 'Close' : 'Simulator'}
      </button>
      <aside className="panel" aria-label="Simulator">
        {phone && (
          <ControlPanel
            phone={phone}
            onChange={refreshPhone}
            onRelaunch={relaunchApp}
            onErase={erasePhone}
          />
        )}
      </aside>
    </div>
  );
}
