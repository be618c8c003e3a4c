import { createEndpoints } from '@/functions/src/endpoints';

import { sharedClock } from './sharedClock';

// The shipped endpoints, on the desk's clock.
export = createEndpoints(sharedClock(process.env.DESK_CLOCK_FILE ?? '').now);
