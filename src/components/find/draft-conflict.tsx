import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesIcon } from '@/components/species/species-icon';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import type { FindDraft } from '@/domain/find-draft';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocalName } from '@/hooks/use-local-name';

interface DraftConflictProps {
  draft: FindDraft;
  onContinue: () => void;
  onDiscard: () => void;
}

/** Shown in place of the form while another find's draft is unsaved. */
export function DraftConflict({ draft, onContinue, onDiscard }: DraftConflictProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getLocalName = useLocalName();
  const { speciesId } = draft.values;
  const count = draft.addedPhotos.length;
  const facts = [
    draft.observedAt && formatDateTime(draft.observedAt),
    count > 0 && t('common.counts.photos', { count }),
  ];
  return (
    <Screen
      kind="form"
      footer={
        <>
          <Button label={t('find.conflict.continue')} onPress={onContinue} />
          <Button variant="destructive" label={t('find.conflict.discard')} onPress={onDiscard} />
        </>
      }
    >
      <EmptyState
        icon={NotebookPen}
        title={t('find.conflict.title')}
        message={t('find.conflict.message')}
      >
        <RowGroup>
          <Row
            leading={<SpeciesIcon speciesId={speciesId} />}
            title={speciesId ? getLocalName(speciesId) : t('find.conflict.noSpecies')}
            subtitle={facts.filter(Boolean).join('\n') || undefined}
          />
        </RowGroup>
      </EmptyState>
    </Screen>
  );
}
