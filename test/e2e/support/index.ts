export { expect } from '@playwright/test';

export { checkAccessibility } from './accessibility';
export { codeSentTo, mailTo, pushesTo, setAdvice } from './desk';
export { test } from './fixtures';
export type { Phone } from './phone';
export { takePicture } from './picture';
export * from './gestures';
export * from './scene';
export * from './itinerary';
export * from './map';
