import type { Device } from '../../src/services/device/Device';
import { createDeviceLocale, FakeDevice } from './FakeDevice';

/** A fake device with the browser's zone and language. Showing the tab is a return to the foreground. */
export function createBrowserDevice(minimumTimeoutMs: number): Device {
  const getTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
  const device = new FakeDevice(getTimeZone(), createDeviceLocale(navigator.language));
  device.minimumTimeoutMs = minimumTimeoutMs;
  device.logError = (error) => console.error(error);
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') {
      device.timeZone = getTimeZone();
      device.emitForeground();
    }
  });
  return device;
}
