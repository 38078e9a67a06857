import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationAccessNotice } from '@/components/recording/location-access-notice';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { listDraftPhotos, type FindDraft } from '@/domain/find-draft';
import { getSpecies } from '@/domain/species';
import { useFindForm } from '@/hooks/use-find-form';
import type { FindFormRecords } from '@/operations/finds/find-queries';

import { AbundanceField, EnumFields, NotesField } from './find-fields';
import { FindFormFooter } from './find-form-footer';
import { PhotoSources } from './photo-sources';
import { PhotoStrip } from './photo-strip';
import { PositionCard } from './position-card';
import { TaxonField } from './taxon-field';

interface FindFormProps {
  initialDraft: FindDraft;
  records: FindFormRecords;
  /** The draft was begun earlier, before a kill or in another form. */
  isRestored: boolean;
}

export function FindForm({ initialDraft, records, isRestored }: FindFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useFindForm(initialDraft);
  const { draft, control, search } = form;
  return (
    <Screen
      kind="form"
      title={t(draft.isNew ? 'find.form.newTitle' : 'find.form.editTitle')}
      subtitle={records.transect ? undefined : t('fields.incidentalFind')}
      footer={<FindFormFooter form={form} />}
    >
      {isRestored && <Notice message={t('find.form.restored')} />}
      {draft.transectId && !records.transect && (
        <Notice tone="warning" message={t('find.form.transectDeleted')} />
      )}
      {form.hasDraftWriteFailed && (
        <Notice tone="warning" message={t('find.form.draftNotStored')} />
      )}
      {search.accessProblem && <LocationAccessNotice problem={search.accessProblem} />}
      <TaxonField
        control={control}
        recentSpeciesIds={records.recentSpeciesIds}
        opensPicker={!isRestored && !getSpecies(initialDraft.values.speciesId)}
      />
      <AbundanceField control={control} />
      <EnumFields control={control} />
      <PhotoStrip
        photos={listDraftPhotos(draft, records.savedPhotos)}
        onRemove={form.removePhoto}
      />
      <PhotoSources controls={form.photoControls} />
      <PositionCard draft={draft} search={search} />
      <NotesField control={control} />
    </Screen>
  );
}
