import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { use, type ReactElement } from 'react';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { App } from '@/root';
import type { AppRuntime } from '@/runtime';

import { createFakeRuntime } from './fakes/services';
import { Workbench } from './panel/workbench';
import { createBrowserServices } from './preview/browser-services';
import { openBrowserStorage } from './preview/browser-storage';
import { keepCoveredScreensLaidOut } from './preview/covered-screens';
import { PHONE_WINDOW_NAME } from './preview/device-settings';
import { createPreviewDriver } from './preview/driver';
import { loadSystemFont } from './preview/system-font';

const fontPromise = loadSystemFont();

async function createPreviewRuntime(): Promise<AppRuntime> {
  const wasmAsset = Asset.fromModule(sqliteWasm);
  const storage = await openBrowserStorage(await initSqlJs({ locateFile: () => wasmAsset.uri }));
  const services = createBrowserServices(storage);
  await services.documents.deleteExternalFiles();
  const runtime = createFakeRuntime(services);
  await fontPromise;
  window.previewDriver = createPreviewDriver(services, runtime, storage);
  return runtime;
}

// The workbench loads this same page in a phone-sized frame, where it runs the app.
if (window.name === PHONE_WINDOW_NAME) {
  keepCoveredScreensLaidOut();
  const runtimePromise = createPreviewRuntime();
  registerRootComponent((): ReactElement => <App runtime={use(runtimePromise)} />);
} else {
  registerRootComponent(Workbench);
}
