import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { ApiError, getErrorMessage, UserFacingError } from '../../api/api-error';

export type ToastKind = 'success' | 'warning' | 'error';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export function showToast(text: string, kind: ToastKind = 'success', action?: ToastAction): void {
  const visibilityTime = kind === 'success' && !action ? 2500 : 6000;
  Toast.show({ type: 'message', text1: text, visibilityTime, props: { kind, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof UserFacingError)) console.error(error);
  showToast(getErrorMessage(error), 'error');
}
