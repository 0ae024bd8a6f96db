/** The production entry: the app with the phone's real services. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { CalandoApp } from './src/CalandoApp';
import { NativeDateTimePicker } from './src/components/pickers/NativeDateTimePicker';
import { createExpoDevice } from './src/services/device/createExpoDevice';
import { createExpoFileService } from './src/services/files/createExpoFileService';
import { createExpoScheduler } from './src/services/notifications/createExpoScheduler';
import { openExpoDatabase } from './src/services/storage/openExpoDatabase';
import { createRepository } from './src/services/storage/Repository';

const services = {
  repository: createRepository(() => openExpoDatabase('calando.db')),
  scheduler: createExpoScheduler(),
  device: createExpoDevice(),
  files: createExpoFileService(),
};

registerRootComponent(() =>
  createElement(CalandoApp, { services, DateTimePicker: NativeDateTimePicker }),
);
