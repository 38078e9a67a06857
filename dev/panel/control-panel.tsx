import type { ReactElement } from 'react';

import type { DeviceSettings } from '../preview/device-settings';
import { ActionButton, Row, Section } from './controls';
import { PermissionSection, ReceiverSection } from './device-sections';
import type { PhoneState } from './use-phone-state';

const MAX_THUMBNAIL_COUNT = 8;

interface ControlPanelProps {
  phone: PhoneState;
  onChange: () => void;
  onRelaunch: () => Promise<void>;
  onErase: () => Promise<void>;
}

export function ControlPanel({
  phone,
  onChange,
  onRelaunch,
  onErase,
}: ControlPanelProps): ReactElement {
  const { driver, galleryUrls, isTaskRunning } = phone;

  function updateSettings(changes: Partial<DeviceSettings>): void {
    driver.updateSettings(changes);
    onChange();
  }

  return (
    <>
      <header>
        <h1>Simulator</h1>
        <p className="task-status" data-running={isTaskRunning}>
          {isTaskRunning ? 'Location task running' : 'Start a transect and the phone walks'}
        </p>
      </header>
      <ReceiverSection phone={phone} onChange={updateSettings} />
      <PermissionSection phone={phone} onChange={updateSettings} />
      <Section title="Data">
        <Row label="Samples">
          <ActionButton label="Load sample surveys" isPrimary onPress={driver.loadSampleData} />
        </Row>
        <Row label="Datasets">
          <ActionButton label="Small" onPress={() => driver.loadDataset('small')} />
          <ActionButton label="Medium" onPress={() => driver.loadDataset('medium')} />
          <ActionButton label="Large" onPress={() => driver.loadDataset('large')} />
        </Row>
        <Row label="App">
          <ActionButton label="Kill and relaunch" onPress={onRelaunch} />
          <ActionButton label="Erase everything" onPress={onErase} />
        </Row>
        <Row label={`Gallery (${galleryUrls.length})`}>
          {galleryUrls.length === 0 && <small>Copies of the app’s photos appear here.</small>}
          {galleryUrls.slice(-MAX_THUMBNAIL_COUNT).map((url) => (
            <a key={url} href={url} download="gallery-photo.jpg">
              <img src={url} alt="Gallery copy" />
            </a>
          ))}
        </Row>
      </Section>
    </>
  );
}
