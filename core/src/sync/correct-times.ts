/**
 * Maps each instant of one upload that needs correcting to the instant to store. An instant after `arrivedAt` is
 * shifted by the sender's clock error and capped at `arrivedAt`. Distinct instants keep their order, so a correction
 * never lets a phone's earlier mark beat its later one.
 */
export function getTimeCorrections(instants: string[], arrivedAt: string, sentAt = arrivedAt): Map<string, string> {
  const corrections = new Map<string, string>();
  if (instants.every((instant) => instant <= arrivedAt)) return corrections;

  const arrivalMs = Date.parse(arrivedAt);
  const clockErrorMs = Math.max(0, Date.parse(sentAt) - arrivalMs);
  let upperBoundMs = arrivalMs;
  for (const instant of [...new Set(instants)].sort().reverse()) {
    const claimedMs = Date.parse(instant);
    const correctedMs = Math.min(claimedMs > arrivalMs ? claimedMs - clockErrorMs : claimedMs, upperBoundMs);
    if (correctedMs !== claimedMs) corrections.set(instant, new Date(correctedMs).toISOString());
    upperBoundMs = correctedMs - 1;
  }
  return corrections;
}
