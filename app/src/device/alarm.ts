import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import alarmSound from '../assets/alarm.wav';
import type { AlarmPort } from './alert-ports';
import { ALARM_VIBRATION_PATTERN, SINGLE_VIBRATION_MS } from './vibration-patterns';

export const alarmPort: AlarmPort = {
  startAlarm() {
    let isStopped = false;
    Vibration.vibrate(ALARM_VIBRATION_PATTERN, true);
    const player = createAudioPlayer(alarmSound);
    player.loop = true;
    // The sound is attempted even when the audio mode is refused, as it is during a phone call.
    void Promise.allSettled([setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })]).then(() => {
      if (!isStopped) player.play();
    });
    return () => {
      isStopped = true;
      Vibration.cancel();
      player.pause();
      player.remove();
    };
  },
  vibrateOnce: () => Vibration.vibrate(SINGLE_VIBRATION_MS),
};
