import { noop } from 'es-toolkit';

/** Browsers have no hardware Back button, and react-native-web's BackHandler logs an error. */
export const interceptBackButton = (): (() => void) => noop;
