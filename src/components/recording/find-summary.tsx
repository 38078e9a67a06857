import { router, type Href } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScientificName } from '@/components/species/scientific-name';
import { SpeciesIcon } from '@/components/species/species-icon';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { OverlayTitle } from '@/components/ui/overlay-title';
import { StatBox } from '@/components/ui/stat-box';
import { Text } from '@/components/ui/text';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import { ValueCard } from '@/components/ui/value-card';
import { SIZES, SPACING } from '@/constants/theme';
import type { Find } from '@/domain/find';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocalName } from '@/hooks/use-local-name';
import { getEnumLabel } from '@/i18n/enum-labels';

const SUMMARY_FIELD_NAMES = ['stage', 'sex', 'dataType', 'habitat'] as const;

interface FindSummaryProps {
  find: Find;
  isVisible: boolean;
  onClose: () => void;
}

export function FindSummary({ find, isVisible, onClose }: FindSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatNumber } = useFormatters();
  const name = useLocalName()(find.speciesId);
  const fields = SUMMARY_FIELD_NAMES.map((fieldName) => ({
    label: t(`fields.label.${fieldName}`),
    value: getEnumLabel(t, fieldName, find[fieldName]),
  }));

  function openScreen(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Dialog isVisible={isVisible} label={name} onClose={onClose}>
      <View style={styles.header}>
        <SpeciesIcon speciesId={find.speciesId} size={SIZES.touchTarget} />
        <View style={styles.names}>
          <OverlayTitle>{name}</OverlayTitle>
          <ScientificName taxon={find} variant="subhead" />
        </View>
        <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
      </View>
      <TwoColumnGrid>
        <StatBox label={t('fields.label.abundance')} value={formatNumber(find.abundance)} />
        <StatBox label={t('recording.time')} value={formatTime(find.observedAt)} />
      </TwoColumnGrid>
      <ValueCard entries={fields} />
      {find.notes !== null && (
        <Text variant="subhead" numberOfLines={3}>
          {find.notes}
        </Text>
      )}
      <TwoColumnGrid>
        <Button
          variant="secondary"
          label={t('recording.findDetails')}
          onPress={() => openScreen(`/find/${find.id}`)}
        />
        <Button
          icon={Pencil}
          label={t('common.actions.edit')}
          onPress={() => openScreen(`/find/${find.id}/edit`)}
        />
      </TwoColumnGrid>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
});
