import type { Device } from './device/Device';
import type { FileService } from './files/FileService';
import type { Scheduler } from './notifications/Scheduler';
import type { Repository } from './storage/Repository';

/** Everything that touches the phone. The entry point chooses the implementations. */
export interface AppServices {
  repository: Repository;
  scheduler: Scheduler;
  device: Device;
  files: FileService;
}
