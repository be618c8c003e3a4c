/** Minutes behind UTC on New Year's Day. */
const PHONE_ZONES = {
  'America/Los_Angeles': 480,
  'Europe/London': 0,
  'Pacific/Auckland': -780,
  'Asia/Kolkata': -330,
};

/** Repeats the tests in four zones. Their file must name zoneEnvironment.js as its environment. */
export const inEachPhoneZone = (defineTests) =>
  describe.each(Object.keys(PHONE_ZONES))('on a phone set to %s', (zone) => {
    beforeAll(() => {
      globalThis.setProcessZone(zone);
      expect(new Date('2027-01-01').getTimezoneOffset()).toBe(PHONE_ZONES[zone]);
    });
    defineTests();
  });
