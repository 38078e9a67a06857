import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Find } from '@/domain/find';
import { deleteFind } from '@/operations/finds/delete-find';
import { addTallyFind } from '@/operations/recording/tally';

import { useErrorMessage } from './use-error-message';
import { useLocalName } from './use-local-name';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

/**
 * Returns a function that counts one more individual like `template`. It does not use `useAction`,
 * which ignores a tap while the previous one is being saved.
 */
export function useTally(): (template: Find) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const getLocalName = useLocalName();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  function describeFind({ speciesId, dataType }: Find): string {
    const name = getLocalName(speciesId);
    if (dataType === 'observation') return name;
    return `${name}, ${t(`fields.dataType.${dataType}`).toLowerCase()}`;
  }

  function reportFailure(error: unknown): void {
    runtime.services.haptics.play('warning');
    showToast({ tone: 'error', message: getErrorMessage(error) });
  }

  async function undoCount(findId: string, description: string): Promise<void> {
    await deleteFind(runtime, findId);
    showToast({ tone: 'info', message: t('recording.tally.removed', { description }) });
  }

  async function countIndividual(template: Find): Promise<void> {
    const findId = await addTallyFind(runtime, template);
    if (findId === null) {
      runtime.services.haptics.play('warning');
      const { transectId, speciesId, identification, stage, dataType } = template;
      const params = { transectId, speciesId, identification, stage, dataType };
      router.navigate({ pathname: '/find/new', params });
      return;
    }
    const description = describeFind(template);
    showToast({
      message: t('recording.tally.added', { description }),
      action: {
        label: t('common.actions.undo'),
        onPress: () => void undoCount(findId, description).catch(reportFailure),
      },
    });
  }

  return (template) => void countIndividual(template).catch(reportFailure);
}
