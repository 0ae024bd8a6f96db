import { createAppStore } from '../../src/store/createAppStore';
import { launchApp } from '../../src/store/lifecycleActions';
import { createTestServices, type TestOptions } from './createTestServices';

/** A launched store on real SQL, without any UI. */
export async function createTestStore(options: TestOptions = {}) {
  const services = await createTestServices(options);
  const store = createAppStore(services);
  await launchApp(store);
  return { ...services, store };
}
