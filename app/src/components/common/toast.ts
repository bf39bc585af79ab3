import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { ApiError, getErrorMessage, UserFacingError } from '../../api/api-error';

export type ToastKind = 'success' | 'warning' | 'error';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

const REPLAY_WINDOW_MS = 1000;

let latestToast: { params: ToastShowParams; kind: ToastKind; shownAt: number } | undefined;

/** Shows a toast again that was sent to the host of a modal just as it closed. */
export function replayRecentToast(): void {
  if (latestToast && Date.now() - latestToast.shownAt < REPLAY_WINDOW_MS) Toast.show(latestToast.params);
}

export function showToast(text: string, kind: ToastKind = 'success', action?: ToastAction): void {
  const visibilityTime = kind === 'success' && !action ? 2500 : 6000;
  const params = { type: 'message', text1: text, visibilityTime, props: { kind, action } };
  latestToast = { params, kind, shownAt: Date.now() };
  Toast.show(params);
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideErrorToast(): void {
  if (latestToast?.kind !== 'error') return;
  latestToast = undefined;
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof UserFacingError)) console.error(error);
  showToast(getErrorMessage(error), 'error');
}
