import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { LocationProblem } from '@/domain/location-access';
import { EMPTY_CONDITIONS, type Transect } from '@/domain/transect';
import {
  toTransectFormValues,
  transectFormSchema,
  type TransectDetails,
  type TransectFormValues,
} from '@/domain/transect-form';
import { requestLocationAccess } from '@/operations/recording/location-access';
import { endTransect, startTransect } from '@/operations/recording/transect-status';

import { useAction, type Action } from './use-action';
import { useEndConfirmation } from './use-end-confirmation';
import { useLeaveGuard } from './use-leave-guard';
import { useRecordingProblems } from './use-recording-problems';
import { useRuntime } from './use-runtime';
import { useSettings } from './use-settings';

interface NewTransectForm {
  control: Control<TransectFormValues, unknown, TransectDetails>;
  start: Action<[]>;
  /** Set once Start has been refused, until the user has fixed the cause. */
  locationProblem: LocationProblem | null;
}

/** With `earlierVisit`, the new transect repeats its route and takes its name and protocol. */
export function useNewTransect(earlierVisit: Transect | null): NewTransectForm {
  const runtime = useRuntime();
  const { defaultObserver } = useSettings();
  const { locationProblem } = useRecordingProblems();
  const [hasRequestedAccess, setHasRequestedAccess] = useState(false);
  const confirmEnd = useEndConfirmation('beforeStart');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(transectFormSchema),
    defaultValues: toTransectFormValues({
      ...EMPTY_CONDITIONS,
      name: earlierVisit?.name ?? '',
      observer: defaultObserver,
      notes: null,
      protocol: earlierVisit?.protocol ?? null,
    }),
  });
  const allowLeave = useLeaveGuard(useFormState({ control }).isDirty);

  const needsName = earlierVisit === null;
  useEffect(() => {
    if (needsName) setFocus('name');
  }, [needsName, setFocus]);

  async function startRecording(details: TransectDetails): Promise<void> {
    Keyboard.dismiss();
    // Access comes first, so that a refusal never leaves the open transect ended for nothing.
    const access = await requestLocationAccess(runtime);
    setHasRequestedAccess(true);
    if (access !== 'granted') return runtime.services.haptics.play('warning');
    if (runtime.stores.recording.openTransect$.peek()) {
      if (!(await confirmEnd())) return;
      await endTransect(runtime);
    }
    await startTransect(runtime, { ...details, routeId: earlierVisit?.routeId });
    runtime.services.haptics.play('success');
    allowLeave();
    router.dismissTo('/map');
  }

  const start = useAction(() => handleSubmit(startRecording)(), { errorDisplay: 'inline' });
  return { control, start, locationProblem: hasRequestedAccess ? locationProblem : null };
}
