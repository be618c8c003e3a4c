import type { Services } from '@/functions/src/services';

// The emulator scans the whole database for each query, so finished tests' trips slow every later one.

const tripIds: string[] = [];

export function scheduleTripDeletion(tripId: string) {
  tripIds.push(tripId);
}

/** One batch per trip, because the emulator reruns the trip's listeners after each commit. */
export async function deleteScheduledTrips({ db }: Services) {
  for (const tripId of tripIds.splice(0)) {
    const tripRef = db.collection('trips').doc(tripId);
    const batch = db.batch().delete(tripRef);
    for (const collection of await tripRef.listCollections()) {
      const { docs } = await collection.select().get();
      for (const { ref } of docs) batch.delete(ref);
    }
    await batch.commit();
  }
}
