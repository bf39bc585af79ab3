/** Phone apps get new releases from their store. */
export function ReleaseNotice() {
  return null;
}
