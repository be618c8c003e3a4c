import { registerDevice, unregisterDevice } from '../registration';

const DEVICE = { platform: 'android', token: 'device-token' };

describe.each([
  ['register', registerDevice],
  ['unregister', unregisterDevice],
])('%s', (method, change) => {
  test('reaches the push provider', async () => {
    const provider = { [method]: jest.fn() };
    await change({ push: async () => provider }, DEVICE, 'u1');
    expect(provider[method]).toHaveBeenCalledWith(DEVICE, 'u1');
  });

  test('succeeds when there is no provider', async () => {
    expect(await change({ push: async () => undefined }, DEVICE, 'u1')).toBeNull();
  });
});
