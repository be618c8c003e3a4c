import { mapValues } from 'es-toolkit';

import { MINUTE } from '@/data/time/instant';
import { appSettings, PROJECT_ID } from '@/dev/stack/settings';

import { buildNativeBundles, buildWebBundle, PRODUCTION_SETTINGS, stack } from './builds';
import { devTracesIn, NO_TRACES } from './devTraces';

describe('the built app', () => {
  let testBuild;
  let release;

  // In this order, a release would show anything that Metro's cache kept of the test settings.
  beforeAll(async () => {
    testBuild = await buildWebBundle('test-web', appSettings(stack));
    release = {
      web: await buildWebBundle('web', PRODUCTION_SETTINGS),
      ...(await buildNativeBundles(PRODUCTION_SETTINGS)),
    };
  }, 40 * MINUTE);

  describe.each(['ios', 'android', 'web'])('for %s', (platform) => {
    it('has the settings that it was given', () => {
      const { code, sources } = release[platform];

      expect(sources).toContain('/api/settings.ts');
      expect(Object.values(PRODUCTION_SETTINGS).filter((it) => !code.includes(it))).toEqual([]);
    });

    it('holds no test login, stand-in, dev module or emulator address', () => {
      expect(devTracesIn(release[platform])).toEqual(NO_TRACES);
    });
  });

  it('is caught by the same search when built for the test stack', () => {
    expect(devTracesIn(testBuild)).toMatchObject({
      addresses: expect.arrayContaining([`127.0.0.1:${stack.ports.firestore}`]),
      settings: [PROJECT_ID],
    });
  });
});

describe('a build that lacks settings', () => {
  it('fails and names them all', async () => {
    const none = mapValues(PRODUCTION_SETTINGS, () => '');

    await expect(buildWebBundle('unset', none)).rejects.toThrow(
      `cannot be built without ${Object.keys(none).join(', ')}.`,
    );
  });

  it('names only the one that is missing', async () => {
    const settings = { ...PRODUCTION_SETTINGS, EXPO_PUBLIC_FIREBASE_APP_ID: '' };

    await expect(buildWebBundle('unset', settings)).rejects.toThrow(
      'cannot be built without EXPO_PUBLIC_FIREBASE_APP_ID.',
    );
  });
});
