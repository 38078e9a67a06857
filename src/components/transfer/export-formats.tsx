import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow, SwitchRow } from '@/components/ui/choice-rows';
import { RowGroup } from '@/components/ui/row-group';
import type { IconColorName } from '@/constants/theme';
import {
  EXPORT_FORMATS,
  isOptionEnabled,
  listOptionNames,
  type ExportFormat,
} from '@/domain/export-options';
import type { ExportForm } from '@/hooks/use-export-form';

export const FORMAT_ICONS: Record<ExportFormat, { icon: LucideIcon; iconColor: IconColorName }> = {
  csv: { icon: Table, iconColor: 'green' },
  kml: { icon: Route, iconColor: 'teal' },
  kmz: { icon: Images, iconColor: 'yellow' },
  gpx: { icon: Navigation, iconColor: 'brown' },
  dwca: { icon: Globe, iconColor: 'rose' },
};

/** The choice of a format, and the options of the chosen one. */
export function ExportFormats({ form }: { form: ExportForm }): ReactNode {
  const { t } = useTranslation();
  const { request } = form;
  const optionNames = listOptionNames(request.format);
  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('export.format.label')}>
        {EXPORT_FORMATS.map((format) => (
          <RadioRow
            key={format}
            {...FORMAT_ICONS[format]}
            title={t(`export.format.${format}.title`)}
            subtitle={t(`export.format.${format}.subtitle`)}
            isSelected={format === request.format}
            onPress={() => form.setFormat(format)}
          />
        ))}
      </RowGroup>
      {optionNames.length > 0 && (
        <RowGroup>
          {optionNames.map((name) => (
            <SwitchRow
              key={name}
              title={t(`export.option.${name}.title`)}
              subtitle={t(`export.option.${name}.subtitle`)}
              value={isOptionEnabled(request, name)}
              onChange={(value) => form.setOption(name, value)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
