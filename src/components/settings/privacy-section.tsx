import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';

const PRIVACY_TOPICS = [
  { name: 'records', icon: ShieldCheck, iconColor: 'green' },
  { name: 'map', icon: MapIcon, iconColor: 'teal' },
  { name: 'gallery', icon: Images, iconColor: 'rose' },
] as const;

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.about.privacy.title')} />
      <RowGroup>
        {PRIVACY_TOPICS.map(({ name, ...iconProps }) => (
          <Row
            key={name}
            title={t(`settings.about.privacy.${name}.title`)}
            subtitle={t(`settings.about.privacy.${name}.text`)}
            {...iconProps}
          />
        ))}
      </RowGroup>
    </>
  );
}
