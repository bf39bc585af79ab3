import { retry } from 'es-toolkit';

/** Runs in the page. The origin's private file system holds the device database. */
async function readStorageInPage() {
  const texts = [JSON.stringify(localStorage)];
  const handles = [await navigator.storage.getDirectory()];
  for (const handle of handles) {
    if (handle.kind === 'file') texts.push(await (await handle.getFile()).text());
    else for await (const childHandle of handle.values()) handles.push(childHandle);
  }
  return texts.join();
}

/** Whether any byte range that the app has stored in the browser holds `text`. */
export async function hasStoredText(page, text) {
  // A read throws NotReadableError when SQLite writes to the file during it.
  const storedText = await retry(() => page.evaluate(readStorageInPage), { retries: 20, delay: 100 });
  return storedText.includes(text);
}
