import * as Burnt from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Toast } from '../../src/device/device';

/** An iOS toast is one short line; burnt's alert is the same overlay with wrapping text. */
const MAX_IOS_TOAST_LENGTH = 24;

export function showToast({ kind, message }: Toast): void {
  const preset = kind === 'success' ? 'done' : 'error';
  const duration = kind === 'success' ? 2 : 5;
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);

  if (Platform.OS === 'ios' && message.length > MAX_IOS_TOAST_LENGTH) {
    Burnt.alert({ title: '', message, preset, duration });
  } else {
    Burnt.toast({ title: message, preset, duration, haptic: kind });
  }
}
