import { dismissAllAlerts, toast } from 'burnt';
import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';
import type { Toast } from '../../src/device/device';
import { FONT_FAMILY, radius } from '../../src/ui/theme';

export function showToast({ kind, message }: Toast): void {
  dismissAllAlerts();
  toast({
    title: message,
    preset: kind === 'success' ? 'done' : 'error',
    duration: kind === 'success' ? 2.5 : 5,
  });
}

/** At the top and transparent to taps, so that a toast never blocks a tab or a button. */
export function ToastHost(): ReactNode {
  return (
    <Toaster
      position="top-center"
      theme="system"
      style={{ pointerEvents: 'none' }}
      toastOptions={{
        style: { fontFamily: FONT_FAMILY, fontSize: 15, borderRadius: radius.control, gap: 12 },
      }}
    />
  );
}
