const objectUrls: string[] = [];

export function saveFile(fileName: string, bytes: ArrayBuffer): Promise<void> {
  const link = document.createElement('a');
  // A neutral type keeps the browser from ever rendering the file in the app's origin.
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
  return Promise.resolve();
}

export function deleteSavedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
