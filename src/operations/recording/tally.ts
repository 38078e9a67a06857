import { insertFinds } from '@/database/finds';
import { FIND_DEFAULTS, type Find } from '@/domain/find';
import { getFixPosition } from '@/domain/find-position';
import { isAccurateForFind, isFreshFix } from '@/domain/fix';

import { getLocalTimestamp, writeRecords, type AppContext } from '../context';

/**
 * Saves one more individual like `template` at the live fix, and returns the new find's id.
 * Without a fresh and accurate fix it saves nothing and returns null.
 */
export async function addTallyFind(context: AppContext, template: Find): Promise<string | null> {
  const { services, stores } = context;
  const fix = stores.recording.liveFix$.peek();
  if (!fix || !isFreshFix(fix, services.clock.getEpochMs()) || !isAccurateForFind(fix.accuracyM)) {
    return null;
  }
  const now = getLocalTimestamp(context);
  const find: Find = {
    ...template,
    ...getFixPosition(fix),
    id: services.generateId(),
    sex: FIND_DEFAULTS.sex,
    abundance: 1,
    notes: null,
    observedAt: now,
    createdAt: now,
    updatedAt: now,
  };
  await writeRecords(context, (connection) => insertFinds(connection, [find]));
  services.haptics.play('success');
  return find.id;
}
