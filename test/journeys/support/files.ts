import type { Page } from '@playwright/test';
import type { FileService } from '@/interfaces';

/** The running app's files, called from the test. Every method but `uri` works. */
export const filesOf = (page: Page) =>
  new Proxy({} as FileService, {
    get:
      (_, method: keyof FileService) =>
      (...args: unknown[]) =>
        page.evaluate(call => Reflect.apply(window.services.files[call.method], null, call.args), {
          method,
          args,
        }),
  });
