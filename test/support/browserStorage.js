/** The names that idb-keyval uses by default. */
const DATABASE = { databaseName: 'keyval-store', storeName: 'keyval' };

/** Runs in the page: writes `entries`, then resolves to the whole store. */
function writeAndReadStore({ databaseName, storeName, entries }) {
  return new Promise((resolve, reject) => {
    const openRequest = indexedDB.open(databaseName);
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(storeName);
    openRequest.onerror = () => reject(openRequest.error);
    openRequest.onsuccess = () => {
      const store = openRequest.result.transaction(storeName, 'readwrite').objectStore(storeName);
      for (const [key, value] of Object.entries(entries)) store.put(value, key);
      const keysRequest = store.getAllKeys();
      const valuesRequest = store.getAll();
      store.transaction.onerror = () => reject(store.transaction.error);
      store.transaction.oncomplete = () => {
        openRequest.result.close();
        resolve(Object.fromEntries(keysRequest.result.map((key, index) => [key, valuesRequest.result[index]])));
      };
    };
  });
}

/** Stores `entries` for the app at `baseUrl`, from a page of that origin that does not run the app. */
export async function writeBrowserEntries(page, baseUrl, entries) {
  await page.goto(`${baseUrl}/metadata.json`);
  await page.evaluate(writeAndReadStore, { ...DATABASE, entries });
}

export function readBrowserEntries(page) {
  return page.evaluate(writeAndReadStore, { ...DATABASE, entries: {} });
}
