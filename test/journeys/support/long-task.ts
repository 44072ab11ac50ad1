import type { Page } from '@playwright/test';

/** Stalls backups and exports at their check of free space, until `resumeTasks`. */
export const stallTasks = (page: Page) =>
  page.evaluate(() => {
    const { disk } = window.services;
    const { promise, resolve } = Promise.withResolvers();
    const { freeBytes } = disk;
    disk.freeBytes = () => promise.then(freeBytes);
    window.resumeTasks = resolve;
  });

export const resumeTasks = (page: Page) => page.evaluate(() => window.resumeTasks());
