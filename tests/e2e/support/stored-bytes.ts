import type { Page } from '@playwright/test';

/** All that the origin keeps, but for its copy of the app's own files, of which it gives the addresses. */
export async function readStorage(page: Page): Promise<string> {
  await page.goto('/app.webmanifest');
  return page.evaluate(async () => {
    const found: string[] = [JSON.stringify([localStorage, sessionStorage, document.cookie, history.state])];
    const asText = (bytes: BufferSource) => new TextDecoder('latin1').decode(bytes);
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));

    async function readFolder(folder: FileSystemDirectoryHandle) {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'directory') await readFolder(entry);
        else found.push(name, asText(await (await entry.getFile()).arrayBuffer()));
      }
    }
    await readFolder(await navigator.storage.getDirectory());

    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        const values = await result(database.transaction(store).objectStore(store).getAll());
        found.push(
          JSON.stringify(values, (_, value) =>
            value instanceof ArrayBuffer || ArrayBuffer.isView(value) ? asText(value) : value,
          ),
        );
      }
      database.close();
    }
    for (const name of await caches.keys())
      found.push(...(await (await caches.open(name)).keys()).map(({ url }) => url));
    return found.join('\n');
  });
}
