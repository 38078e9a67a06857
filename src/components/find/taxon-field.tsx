import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeciesPicker } from '@/components/species/species-picker';
import { SpeciesRow } from '@/components/species/species-row';
import { ChipGroup } from '@/components/ui/chip';
import { FieldError, useFieldStyles } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { IDENTIFICATIONS } from '@/domain/enums';
import { getSpecies } from '@/domain/species';
import type { FindFormControl } from '@/hooks/use-find-form';
import { useTaxonField } from '@/hooks/use-taxon-field';

interface TaxonFieldProps {
  control: FindFormControl;
  recentSpeciesIds: readonly string[];
  /** Opens the picker with the form. */
  opensPicker: boolean;
}

/** The species, its picker, and how certain the identification is. */
export function TaxonField({ control, recentSpeciesIds, opensPicker }: TaxonFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const field = useTaxonField(control, opensPicker);
  const { taxon, isInvalid, pickerRequest } = field;
  const rowProps = {
    hasChevron: true,
    'aria-expanded': pickerRequest !== null,
    onPress: field.openPicker,
  };
  return (
    <>
      <View>
        <View style={[fieldStyles.box, styles.box, isInvalid && fieldStyles.invalidBox]}>
          {taxon.speciesId ? (
            <SpeciesRow taxon={taxon} {...rowProps} />
          ) : (
            <Row
              icon={Search}
              iconColor="grey"
              title={t('find.form.chooseSpecies')}
              {...rowProps}
            />
          )}
        </View>
        <FieldError message={isInvalid ? t('find.form.speciesRequired') : undefined} />
      </View>
      {getSpecies(taxon.speciesId) && (
        <ChipGroup
          isScrollable
          label={t('fields.label.identification')}
          options={IDENTIFICATIONS.map((value) => ({
            value,
            label: t(`fields.identification.${value}`),
          }))}
          value={taxon.identification}
          onChange={field.changeIdentification}
        />
      )}
      <Sheet
        isVisible={pickerRequest !== null}
        isScrollable={false}
        title={t('fields.label.speciesId')}
        onClose={field.closePicker}
      >
        <SpeciesPicker
          initialQuery={pickerRequest?.query ?? ''}
          selectedSpeciesId={taxon.speciesId}
          recentSpeciesIds={recentSpeciesIds}
          onSelect={field.selectEntry}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, paddingVertical: 0 },
});
