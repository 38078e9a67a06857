import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import type { ImportField, ImportProblem } from '@/domain/import-report';
import { abbreviateText } from '@/formats/kml-import/records';

import { ImportSection } from './import-section';

export function ImportProblems({ problems }: { problems: readonly ImportProblem[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ImportSection
      title={t('import.problems.title')}
      items={problems}
      renderRow={(problem, index) => {
        const { name, ordinal } = problem.placemark;
        return (
          <Row
            key={index}
            accessible
            title={abbreviateText(name) || t('import.problems.unnamed')}
            subtitle={`${describeProblem(problem, t)} ${t('import.problems.position', { ordinal })}`}
          />
        );
      }}
    />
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
