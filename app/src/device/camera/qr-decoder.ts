/** Phones decode QR codes natively. */
export function isQrScanningSupported(): Promise<boolean> {
  return Promise.resolve(true);
}
