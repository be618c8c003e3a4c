import type { Device } from '@/data/account/device';

export type PushReceiver = {
  /** This phone's push address, or nothing if the user has not allowed notifications. */
  address(options: { mayAsk: boolean }): Promise<Device | undefined>;
  /** Stops pushes at the phone itself, which works even when the server cannot be told. */
  silence(): Promise<void>;
};
