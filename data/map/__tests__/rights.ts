import { MEMBERS } from '@/test/support/rights';

export default [['location.share', MEMBERS, { isOn: true }, 'offline']];
