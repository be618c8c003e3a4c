import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import type { Supplier } from '@/data/itinerary/records';
import { displayPhone } from '@/data/people/phone';

type Props = { supplier: Supplier; onCall: (phoneE164: string) => void };

export function SupplierPanel({ supplier, onCall }: Props): ReactElement {
  const { supplierName, supplierPhone, bookingReference } = supplier;
  return (
    <>
      <GroupLabel label="Supplier" note="Organisers only" />
      <Panel variant="well" rows>
        {supplierName + supplierPhone !== '' && (
          <FactRow
            icon={Store}
            title={supplierName || 'No name given'}
            detail={displayPhone(supplierPhone)}
            hairline={bookingReference !== ''}
            trailing={
              supplierPhone !== '' && (
                <IconButton
                  variant="lime"
                  icon={Phone}
                  label={`Call ${supplierName || 'the supplier'}`}
                  onPress={() => onCall(supplierPhone)}
                />
              )
            }
          />
        )}
        {bookingReference !== '' && (
          <FactRow
            icon={ReceiptText}
            title={bookingReference}
            detail="Booking reference"
            hairline={false}
          />
        )}
      </Panel>
    </>
  );
}
