import { range } from 'es-toolkit';

const letters = (index: number) =>
  [...index.toString(26).padStart(2, '0')]
    .map((digit) => String.fromCharCode(97 + parseInt(digit, 26)))
    .join('');

/** A guest list with every column filled, two to a room. The first is Alex Maas, then Alex Mabs. */
export const guestRows = (
  count: number,
  { startDate, endDate }: { startDate: string; endDate: string },
) =>
  range(count).map((index) => ({
    Name: `Alex M${letters(index)}s`,
    Email: `guest${index}@example.com`,
    Mobile: `07400 ${200001 + index}`,
    Company: `Firm ${index % 40}`,
    'Job title': 'Partner',
    Diet: index % 5 ? '' : 'Vegan',
    'Emergency contact': 'Jo Holt, 020 7946 0099',
    Groups: `Coach ${1 + Math.floor(index / 50)}; Table ${1 + Math.floor(index / 10)}`,
    Package: index % 2 ? 'Gold' : 'Silver',
    Hotel: 'Villa Flaminia',
    Room: String(100 + Math.floor(index / 2)).padStart(4, '0'),
    'Flight in': `BA${100 + Math.floor(index / 8)}`,
    'Arrival date': startDate,
    'Return flight': `AZ${100 + Math.floor(index / 8)}`,
    'Return date': endDate,
  }));
