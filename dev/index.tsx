/** The development entry: the app in a browser, with fakes for what only a phone has. */
import { registerRootComponent } from 'expo';
import { CalandoApp } from '../src/CalandoApp';
import { createPreviewRepository } from './createPreviewRepository';
import { BrowserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { createBrowserDevice } from './fakes/createBrowserDevice';
import { createBrowserFileService } from './fakes/createBrowserFileService';
import { FakeScheduler } from './fakes/FakeScheduler';
import { reportFontScale } from './fakes/reportFontScale';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const isPermissionDenied = parameters.get('permission') === 'denied';
  const device = createBrowserDevice(Number(parameters.get('toastTimeout')));
  reportFontScale();
  if (parameters.get('failRender') === '1') {
    device.keepScreenAwake = () => {
      throw new Error('failRender=1 makes the craving screen throw');
    };
  }
  const services = {
    repository: await createPreviewRepository(parameters, device.getTimeZone()),
    scheduler: new FakeScheduler(isPermissionDenied ? 'denied' : 'undetermined'),
    device,
    files: createBrowserFileService(),
  };
  // The launch benchmark starts at this mark, after the sample data has been written.
  performance.mark('launch');
  registerRootComponent(() => (
    <CalandoApp services={services} DateTimePicker={BrowserDateTimePicker} />
  ));
}

void startPreview();
