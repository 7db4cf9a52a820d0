import type { Page } from '@playwright/test';

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...parameters: unknown[]) => void;

declare global {
  var trackedModules: { factory: ModuleFactory; isEvaluated: boolean }[];
}

/** Wraps `__d`, with which a Metro bundle defines each module. */
function installModuleTracking() {
  let defineModule: DefineModule;
  globalThis.trackedModules = [];
  const defineTrackedModule: DefineModule = (factory, ...parameters) => {
    const module = { factory, isEvaluated: false };
    globalThis.trackedModules.push(module);
    const trackedFactory: ModuleFactory = (...factoryParameters) => {
      module.isEvaluated = true;
      factory(...factoryParameters);
    };
    defineModule(trackedFactory, ...parameters);
  };
  Object.defineProperty(globalThis, '__d', {
    get: () => defineTrackedModule,
    set: (value) => {
      defineModule = value;
    },
  });
}

/** Call it before the page opens. The returned function counts the modules that contain a text. */
export async function trackModules(page: Page) {
  await page.addInitScript(installModuleTracking);
  return (sourceText = '') =>
    page.evaluate((text) => {
      const modules = globalThis.trackedModules.filter(({ factory }) =>
        String(factory).includes(text),
      );
      return {
        bundled: modules.length,
        evaluated: modules.filter((module) => module.isEvaluated).length,
      };
    }, sourceText);
}
