import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row, type RowProps } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { APPEARANCES, LANGUAGES, SERBIAN_SCRIPTS } from '@/domain/enums';
import { useSaveSettings } from '@/hooks/use-save-settings';
import { useSettings } from '@/hooks/use-settings';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <SectionHeader title={t('settings.sections.display')} />
      <RowGroup>
        <OptionRow
          title={t('settings.language.title')}
          icon={Languages}
          iconColor="teal"
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={settings.language}
          onChange={(language) => saveSettings.run({ language })}
        />
        {settings.language === 'sr' && (
          <OptionRow
            title={t('settings.serbianScript.title')}
            icon={CaseSensitive}
            iconColor="green"
            options={SERBIAN_SCRIPTS.map((value) => ({
              value,
              label: t(`settings.serbianScript.${value}`),
            }))}
            value={settings.serbianScript}
            onChange={(serbianScript) => saveSettings.run({ serbianScript })}
          />
        )}
        <OptionRow
          title={t('settings.appearance.title')}
          icon={SunMoon}
          iconColor="yellow"
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={settings.appearance}
          onChange={(appearance) => saveSettings.run({ appearance })}
        />
      </RowGroup>
    </>
  );
}

interface OptionRowProps<Value> extends Pick<RowProps, 'title' | 'icon' | 'iconColor'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionRow<Value>({ icon, iconColor, ...sheetProps }: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <Row
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        icon={icon}
        iconColor={iconColor}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
