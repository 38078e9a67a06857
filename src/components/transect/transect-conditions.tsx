import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { ValueCard, type ValueEntry } from '@/components/ui/value-card';
import type { Conditions, Transect } from '@/domain/transect';
import { useFormatters } from '@/hooks/use-formatters';

import { openTransectEditor } from './transect-actions';

/** Returns the conditions that were recorded, as text. */
function useConditionEntries(conditions: Conditions): ValueEntry[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { protocol, observerCount, airTemperatureC, waterTemperatureC, cloud, wind, rain } =
    conditions;
  const formatTemperature = (value: number | null): string | null =>
    value === null ? null : `${formatNumber(value, Number.isInteger(value) ? 0 : 1)}\u00a0°C`;
  const entries: ValueEntry[] = [
    {
      icon: Footprints,
      label: t('fields.label.protocol'),
      value: protocol && t(`fields.protocol.${protocol}`),
    },
    {
      icon: Users,
      label: t('transect.conditions.observers'),
      value: observerCount?.toString() ?? null,
    },
    {
      icon: Thermometer,
      label: t('transect.conditions.air'),
      value: formatTemperature(airTemperatureC),
    },
    {
      icon: Droplet,
      label: t('transect.conditions.water'),
      value: formatTemperature(waterTemperatureC),
    },
    { icon: CloudSun, label: t('fields.label.cloud'), value: cloud && t(`fields.cloud.${cloud}`) },
    { icon: Wind, label: t('fields.label.wind'), value: wind && t(`fields.wind.${wind}`) },
    { icon: CloudRain, label: t('fields.label.rain'), value: rain && t(`fields.rain.${rain}`) },
  ];
  return entries.filter(({ value }) => value !== null);
}

export function TransectConditions({ transect }: { transect: Transect }): ReactNode {
  const { t } = useTranslation();
  const entries = useConditionEntries(transect);
  const openEditor = (): void => openTransectEditor(transect.id);

  if (entries.length === 0) {
    return (
      <RowGroup>
        <Row
          hasChevron
          icon={CloudSun}
          iconColor="teal"
          title={t('transect.conditions.add')}
          subtitle={t('transect.conditions.addHint')}
          onPress={openEditor}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('transect.conditions.title')}
        action={{ label: t('common.actions.edit'), onPress: openEditor }}
      />
      <ValueCard entries={entries} />
    </>
  );
}
