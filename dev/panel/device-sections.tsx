import type { ReactElement } from 'react';

import { MS_PER_MINUTE } from '@/domain/timestamp';

import { chooseFiles } from '../preview/browser-files';
import type { DeviceSettings } from '../preview/device-settings';
import { ActionButton, Choice, Row, Section } from './controls';
import type { PhoneState } from './use-phone-state';

// prettier-ignore
const OPTIONS = {
  movement: [['walk', 'Walk'], ['drive', 'Drive'], ['still', 'Stand still']],
  timeScale: [[1, '1×'], [5, '5×'], [20, '20×']],
  signal: [['strong', '±4 m'], ['weak', '±35 m'], ['poor', '±120 m'], ['none', 'Lost']],
  locationPermission: [['undetermined', 'Ask'], ['precise', 'Precise'], ['approximate', 'Approximate'], ['denied', 'Denied']],
  isLocationEnabled: [[true, 'On'], [false, 'Off']],
  isCameraAllowed: [[true, 'Allowed'], [false, 'Denied']],
  isGalleryAllowed: [[true, 'Allowed'], [false, 'Denied']],
  isStorageFull: [[false, 'Free'], [true, 'Full']],
} as const;

interface SectionProps {
  phone: PhoneState;
  onChange: (changes: Partial<DeviceSettings>) => void;
}

type SettingProps = SectionProps & { name: keyof typeof OPTIONS; label: string };

function Setting({ phone, onChange, name, label }: SettingProps): ReactElement {
  return (
    <Choice<unknown>
      label={label}
      value={phone.settings[name]}
      options={OPTIONS[name]}
      onChange={(value) => onChange({ [name]: value })}
    />
  );
}

export function ReceiverSection(props: SectionProps): ReactElement {
  const { driver } = props.phone;

  async function replayChosenFile(): Promise<void> {
    const [file] = await chooseFiles({ accept: '.csv', multiple: false });
    if (!file) return;
    props.onChange({ movement: 'still' });
    await driver.replayFixes(await file.text());
  }

  return (
    <Section title="GPS receiver">
      <Setting {...props} name="movement" label="Movement" />
      <Setting {...props} name="timeScale" label="Clock speed" />
      <Setting {...props} name="signal" label="Signal" />
      <Row label="Skip ahead">
        <ActionButton
          label="10 min without fixes"
          onPress={async () => driver.services.clock.advance(10 * MS_PER_MINUTE)}
        />
        <ActionButton label="Replay a file…" onPress={replayChosenFile} />
      </Row>
    </Section>
  );
}

/** Stands for the system settings, so it flashes each time that the app opens them. */
export function PermissionSection(props: SectionProps): ReactElement {
  const { settingsOpenCount } = props.phone;
  return (
    <Section
      key={settingsOpenCount}
      title="Permissions and system"
      isFlashing={settingsOpenCount > 0}
    >
      <Setting {...props} name="locationPermission" label="Location" />
      <Setting {...props} name="isLocationEnabled" label="Location services" />
      <Setting {...props} name="isCameraAllowed" label="Camera" />
      <Setting {...props} name="isGalleryAllowed" label="Gallery" />
      <Setting {...props} name="isStorageFull" label="File storage" />
    </Section>
  );
}
