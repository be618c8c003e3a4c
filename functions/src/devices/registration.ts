import type { Device } from '@/data/account/device';

import type { Services } from '../services';

export async function registerDevice(
  services: Services,
  device: Device,
  uid: string,
): Promise<null> {
  const push = await services.push();
  await push?.register(device, uid);
  return null;
}

export async function unregisterDevice(
  services: Services,
  device: Device,
  uid: string,
): Promise<null> {
  const push = await services.push();
  await push?.unregister(device, uid);
  return null;
}
