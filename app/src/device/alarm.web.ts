import { Asset } from 'expo-asset';
import alarmSound from '../assets/alarm.wav';
import type { AlarmPort } from './alert-ports';
import { ALARM_VIBRATION_PATTERN, SINGLE_VIBRATION_MS } from './vibration-patterns';

// Browsers refuse to vibrate before the page's first tap, and Safari never does.
function playVibration(pattern: VibratePattern): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(pattern);
}

export const alarmPort: AlarmPort = {
  startAlarm() {
    const audio = new Audio(Asset.fromModule(alarmSound).uri);
    audio.loop = true;
    // Rejects before the page's first tap. The alert still covers the screen.
    audio.play().catch(() => undefined);
    playVibration(ALARM_VIBRATION_PATTERN.slice(1));
    return () => {
      audio.pause();
      playVibration(0);
    };
  },
  vibrateOnce: () => playVibration(SINGLE_VIBRATION_MS),
};
