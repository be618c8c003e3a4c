import type { SeatRef } from '@/data/passes/records';
import type { Routes } from '@/navigation/routes';

export const seatRoute = (tripId: string, { allotmentId, number }: SeatRef): Routes['Seat'] => ({
  tripId,
  allotmentId,
  seat: String(number),
});
