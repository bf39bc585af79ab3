import type { Clock } from '@bunkbell/server/platform/context';

/** A running clock that can be moved to another time. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: string | Date): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
