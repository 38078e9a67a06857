import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceServices } from '@/platform';
import { defineLocationTask } from '@/platform/location';
import { App } from '@/root';
import { createAppRuntime } from '@/runtime';

const runtime = createAppRuntime(createDeviceServices());

defineLocationTask(runtime.handleFixes);
// The app hides it once the fonts and the database are ready.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));
