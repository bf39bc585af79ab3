/** Resolves to whether the device can scan. Phones decode QR codes natively. */
export function prepareQrDecoder(): Promise<boolean> {
  return Promise.resolve(true);
}
