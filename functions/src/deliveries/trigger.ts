import { onDocumentCreated } from 'firebase-functions/firestore';

import { MINUTE, SECOND } from '@/data/time/instant';

import type { Services } from '../services';
import { attemptDelivery } from './attemptDelivery';
import { DELIVERIES } from './storedDelivery';

const SENDING_TIME = 4 * MINUTE;

export type DeliveryTrigger = ReturnType<typeof onDocumentCreated<string>>;

export const deliveryTrigger = (services: Services): DeliveryTrigger =>
  onDocumentCreated<string>(
    { document: `${DELIVERIES}/{id}`, timeoutSeconds: (SENDING_TIME + MINUTE) / SECOND },
    ({ document }) =>
      attemptDelivery(services, services.db.doc(document), services.now() + SENDING_TIME),
  );
