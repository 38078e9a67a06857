import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { Identification } from '@/domain/enums';
import { getGenusName, getSpecies, type Species } from '@/domain/species';
import { createTaxon, isGenusId, type Taxon } from '@/domain/taxon';

import type { FindFormControl } from './use-find-form';

/** What the picker is open for: the identification that the chosen species gets. */
interface PickerRequest {
  query: string;
  identification: Identification;
}

interface TaxonField {
  taxon: Taxon;
  isInvalid: boolean;
  /** Null while the picker is closed. */
  pickerRequest: PickerRequest | null;
  openPicker: () => void;
  closePicker: () => void;
  selectEntry: (entry: Species) => void;
  changeIdentification: (identification: Identification) => void;
}

/** Edits `speciesId` and `identification` together, so that they always form a valid taxon. */
export function useTaxonField(control: FindFormControl, opensPicker: boolean): TaxonField {
  const { field: speciesField, fieldState } = useController({ control, name: 'speciesId' });
  const { field: identificationField } = useController({ control, name: 'identification' });
  const taxon = { speciesId: speciesField.value, identification: identificationField.value };
  // Remembered through "genus only", which removes the species from the form.
  const [chosenEntry, setChosenEntry] = useState(getSpecies(taxon.speciesId));
  const speciesRequest: PickerRequest = {
    query: '',
    identification: taxon.identification === 'probable' ? 'probable' : 'certain',
  };
  const [pickerRequest, setPickerRequest] = useState(opensPicker ? speciesRequest : null);

  function setTaxon({ speciesId, identification }: Taxon): void {
    speciesField.onChange(speciesId);
    identificationField.onChange(identification);
  }

  return {
    taxon,
    isInvalid: fieldState.invalid,
    pickerRequest,
    openPicker: () => setPickerRequest(speciesRequest),
    closePicker: () => setPickerRequest(null),
    selectEntry(entry) {
      setChosenEntry(entry);
      setTaxon(createTaxon(entry, (pickerRequest ?? speciesRequest).identification));
      setPickerRequest(null);
    },
    changeIdentification(identification) {
      if (!chosenEntry) return;
      if (identification !== 'genus' && isGenusId(chosenEntry.id)) {
        setPickerRequest({ query: getGenusName(chosenEntry), identification });
      } else {
        setTaxon(createTaxon(chosenEntry, identification));
      }
    },
  };
}
