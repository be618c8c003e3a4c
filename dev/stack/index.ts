export { deskClient } from '../desk/client';
export { type Stack, stackFor } from './layout';
export { stackServices } from './services';
export { PROJECT_ID, REGION } from './settings';
export { withStack } from './testStack';
