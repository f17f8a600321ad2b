import { type AudioPlayer, createAudioPlayer, preload, setAudioModeAsync } from "expo-audio";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import duplicate from "../../assets/sounds/duplicate.wav";
import good from "../../assets/sounds/good.wav";
import refused from "../../assets/sounds/refused.wav";

const SIGNALS = {
  good: { sound: good, buzz: NotificationFeedbackType.Success },
  duplicate: { sound: duplicate, buzz: NotificationFeedbackType.Warning },
  refused: { sound: refused, buzz: NotificationFeedbackType.Error },
};
export type ScanSignal = keyof typeof SIGNALS;

// Preloaded at startup, because a browser may be offline by the first scan.
void Promise.allSettled(Object.values(SIGNALS).map(async ({ sound }) => preload(sound)));

const players = new Map<ScanSignal, AudioPlayer>();

async function play(signal: ScanSignal): Promise<void> {
  if (players.size === 0)
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  // By default iOS reactivates the audio session for every sound, blocking the JavaScript thread.
  const player =
    players.get(signal) ??
    createAudioPlayer(SIGNALS[signal].sound, { keepAudioSessionActive: true });
  players.set(signal, player);
  await player.seekTo(0);
  player.play();
}

/** Tells a scan's fate to someone who is looking at the parcel. The screen says it too, so it may fail. */
export function signalScan(signal: ScanSignal): void {
  void Promise.allSettled([play(signal), notificationAsync(SIGNALS[signal].buzz)]);
}

export function tick(): void {
  selectionAsync().catch(() => undefined);
}
