import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import type { ImportField, ImportProblem } from '@/domain/import-report';
import { useFormatters } from '@/hooks/use-formatters';

const PAGE_SIZE = 20;

export function ImportProblems({ problems }: { problems: readonly ImportProblem[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (problems.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('import.problems.title')} count={formatNumber(problems.length)} />
      <RowGroup>
        {problems.slice(0, visibleCount).map((problem, index) => (
          <Row
            key={index}
            accessible
            title={problem.placemark.name || t('import.problems.unnamed')}
            subtitle={`${describeProblem(problem, t)} ${t('import.problems.position', { ordinal: problem.placemark.ordinal })}`}
          />
        ))}
      </RowGroup>
      {visibleCount < problems.length && (
        <Button
          variant="quiet"
          label={t('import.problems.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function describeProblem(problem: ImportProblem, t: TFunction): string {
  const value = 'value' in problem ? problem.value : '';
  if (problem.kind !== 'invalidValue') return t(`import.problems.${problem.kind}`, { value });
  const field = getFieldLabel(problem.field, t);
  return value === ''
    ? t('import.problems.missingValue', { field })
    : t('import.problems.invalidValue', { field, value });
}

function getFieldLabel(field: ImportField, t: TFunction): string {
  return field === 'coordinates' || field === 'track' || field === 'data'
    ? t(`import.fields.${field}`)
    : t(`fields.label.${field}`);
}
