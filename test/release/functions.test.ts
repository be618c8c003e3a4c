import { fromRoot } from '@/dev/process/root';
import { sampleLogins } from '@/dev/samples';
import { SHIPPED_ENTRY } from '@/functions/build';
import deployed from '@/functions/package.json';
import tested from '@/package.json';

import { buildServer } from './builds';
import { devTracesIn, NO_TRACES } from './devTraces';

describe('the built functions', () => {
  it('hold no test login, stand-in, dev module or emulator address', async () => {
    const bundle = await buildServer('functions', { index: SHIPPED_ENTRY });

    expect(devTracesIn(bundle)).toEqual(NO_TRACES);
  });

  it('are caught by the same search when built with a stand-in and the samples', async () => {
    const bundle = await buildServer('test-functions', {
      push: fromRoot('dev/stand-ins/push.ts'),
      samples: fromRoot('dev/samples/index.ts'),
    });

    const { modules, logins } = devTracesIn(bundle);
    expect(modules).toContainEqual(expect.stringContaining('dev/stand-ins/push.ts'));
    expect(logins).toContain(sampleLogins[0]);
  });

  it('are deployed with the versions of the packages that the tests use', () => {
    expect(tested.devDependencies).toMatchObject(deployed.dependencies);
  });
});
