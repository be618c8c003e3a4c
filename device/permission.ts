export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type Permission = {
  check(): Promise<PermissionState>;
  /** Shows the system's question, unless it has been answered for good. */
  ask(): Promise<PermissionState>;
};
