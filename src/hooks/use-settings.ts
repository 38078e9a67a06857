import { useValue } from '@legendapp/state/react';

import { getLocale, type Locale, type Settings } from '@/domain/settings';

import { useRuntime } from './use-runtime';

export function useSettings(): Settings {
  return useValue(useRuntime().stores.settings$);
}

export function useLocale(): Locale {
  const { settings$ } = useRuntime().stores;
  return useValue(() => getLocale(settings$.get()));
}
