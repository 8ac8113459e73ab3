import type { Page } from '@playwright/test';

/** Returns every value that the preview's storage has finished writing, as one text. */
export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open('storage');
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction('values').objectStore('values').getAll();
          request.onsuccess = () => resolve(request.result.join());
        };
      }),
  );
}
