export const SINGLE_VIBRATION_MS = 600;

/** Alternating pause and vibration lengths in milliseconds, in step with the three pulses of alarm.wav. */
export const ALARM_VIBRATION_PATTERN = [0, 500, 500, 500, 500, 500, 1500];
