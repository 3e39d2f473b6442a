import type { Page } from '@playwright/test';

export async function readStorage(page: Page): Promise<string> {
  return (await listStorage(page)).flat().join('\n');
}

/** All that the origin keeps, by its place. Of a cached response it gives only the address. */
export async function listStorage(page: Page): Promise<[place: string, content: string][]> {
  await page.goto('/app.webmanifest');
  return page.evaluate(async () => {
    const found: [string, string][] = [
      ['small', JSON.stringify([localStorage, sessionStorage, document.cookie, history.state])],
    ];
    const asText = (bytes: BufferSource) => new TextDecoder('latin1').decode(bytes);
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));

    async function readFolder(folder: FileSystemDirectoryHandle) {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'directory') await readFolder(entry);
        else found.push([`file ${name}`, asText(await (await entry.getFile()).arrayBuffer())]);
      }
    }
    await readFolder(await navigator.storage.getDirectory());

    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        const values = await result(database.transaction(store).objectStore(store).getAll());
        const content = JSON.stringify(values, (_, value) =>
          value instanceof ArrayBuffer || ArrayBuffer.isView(value) ? asText(value) : value,
        );
        if (values.length > 0) found.push([`store ${name}/${store}`, content]);
      }
      database.close();
    }
    for (const name of await caches.keys())
      for (const { url } of await (await caches.open(name)).keys()) found.push(['cache', url]);
    return found;
  });
}
