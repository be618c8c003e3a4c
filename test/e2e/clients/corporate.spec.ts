import type { Page } from '@playwright/test';

import type { Order } from '@/data/frame/commands';
import { memberKey } from '@/data/frame/keys';
import { usualQuestions } from '@/data/questions/words';
import { hospitalityOn } from '@/dev/samples/hospitality';
import { ordersFor } from '@/dev/samples/plan';
import { stageHotel } from '@/dev/samples/rooms';
import { answerAs, bringIn, runAs, signUp } from '@/dev/samples/stage';

import { expect, test } from '../support';
import { button, finishSheet, savedOn, sheet, shown, tap, textBox } from '../support/gestures';
import { choose } from '../support/itinerary';
import { dayFromNow, newAddress, setScene } from '../support/scene';
import { flying, MATCH, savedKindsOf } from './support';

const FELIX_PHONE = '+442079460777';

test('a corporate trip, as admin, host and guest', async ({ services, openTrip }) => {
  test.slow();
  const scene = await setScene(services, {
    travellers: ['Callum Reid', 'Hana Sato'],
    plan: [MATCH],
  });
  const { tripId, owner } = scene;
  const [callum, hana] = [scene.travellers[0]!, scene.travellers[1]!];
  const profile = {
    email: newAddress('Felix'),
    displayName: 'Felix Brandt',
    phoneE164: FELIX_PHONE,
    dietary: 'No shellfish',
  };
  const felix = (await bringIn(services, tripId, [await signUp(services, profile)]))[0]!;
  const run = (...orders: Order[]) => runAs(services, tripId, owner, orders);

  await stageHotel(services, scene, 'Villa Flaminia', [['118', 'single', felix.memberId]]);
  await hospitalityOn(services, scene).sell('Platinum', 4, [], [felix.memberId]);
  await hospitalityOn(services, scene).seat(
    'Italy v Scotland',
    [{ seats: 'Row C, seats 1-4' }],
    [felix.memberId],
  );
  const [id = ''] = await run(
    {
      name: 'question.ask',
      input: { ...usualQuestions.Access!, audience: ['all'], dueOn: dayFromNow(5) },
    },
    flying('LH232', scene.trip.startDate, [felix.memberId]),
    ...ordersFor(scene.trip, [
      [
        2,
        '20:00',
        null,
        'meal',
        'Private dinner',
        { audience: [memberKey(felix.memberId), memberKey(hana.memberId)] },
      ],
    ]),
  );
  await run({
    name: 'question.answer',
    input: { id, memberId: felix.memberId, was: '', value: 'Step-free route' },
  });

  const [{ page: admin }, { page: host }, { page: guest }] = await Promise.all([
    openTrip(owner),
    openTrip(callum),
    openTrip(hana),
  ]);

  async function expectOnlyHisName(page: Page) {
    await expect.poll(() => savedKindsOf(page, felix)).toEqual(['member']);
    expect(await savedOn(page)).not.toMatch(
      /442079460777|No shellfish|Step-free|Brandt AG|isVip|prices|ownValue|LH232/,
    );
  }

  await test.step('making it corporate takes other guests’ details off a phone', async () => {
    await expect
      .poll(() => savedKindsOf(guest, felix))
      .toEqual(['bed', 'contact', 'member', 'stay']);
    await choose(admin, 'Trip menu', 'Booking and help');
    await tap(admin, 'Edit booking');
    await admin.getByRole('radio', { name: 'Corporate' }).click();
    await tap(admin, 'Save booking');
    await expect(shown(admin, 'Name the organisation')).toBeVisible();
    await textBox(admin, 'Organisation').fill('Northgate');
    await tap(admin, 'Save booking');
    await expect(shown(guest, 'Northgate · Six Nations')).toBeVisible();
    await expectOnlyHisName(guest);
  });

  await test.step('so does the switch to discreet', async () => {
    await tap(admin, 'Make it open');
    await finishSheet(admin, 'Switch to open');
    await expect.poll(() => savedOn(guest)).toContain(FELIX_PHONE);
    await tap(admin, 'Make it discreet');
    await finishSheet(admin, 'Switch to discreet');
    await expectOnlyHisName(guest);
    await tap(admin, 'Back');
  });

  await test.step('a shared item does not show who else is on it', async () => {
    await tap(guest, /Private dinner/);
    await expect(shown(guest, 'And others')).toBeVisible();
    expect(await savedOn(guest)).not.toContain(memberKey(felix.memberId));
    await tap(guest, 'Back');
  });

  await test.step('the guest writes an answer', async () => {
    await tap(guest, /^1 answer to give/);
    await tap(guest, /^Answer/);
    await textBox(guest, 'Your answer').fill('Aisle seat');
    await tap(guest, 'Save answer');
    await tap(guest, 'Done');
    await expect.poll(() => savedOn(admin)).toContain('Aisle seat');
  });

  await test.step('the organiser names staff, a VIP and a host', async () => {
    await choose(admin, 'Trip menu', 'Guests and hosts');
    await tap(admin, /^Callum Reid/);
    await tap(admin, /^No company/);
    await admin.getByRole('radio', { name: 'Staff' }).click();
    await tap(admin, 'Save');
    await expect(button(admin, /Hosting/)).toBeVisible();
    await tap(admin, 'Back');
    await tap(admin, /^Felix Brandt/);
    await tap(admin, /^No company/);
    await textBox(admin, 'Company').fill('Brandt AG');
    await textBox(admin, 'Cost centre').fill('Markets');
    await admin.getByRole('checkbox', { name: 'VIP' }).click();
    await tap(admin, 'Save');
    await tap(admin, /^None yet.*Host/);
    await sheet(admin).getByRole('radio', { name: 'Callum Reid' }).click();
    await expect(button(admin, /^Callum Reid.*Host/)).toBeVisible();
    await tap(admin, 'Back');
  });

  await test.step('the host follows his guest, and nobody else', async () => {
    await tap(host, /^My guests/);
    for (const fact of ['VIP', /^LH 232 lands/, 'Room 118', 'Row C, seat 1', 'No shellfish']) {
      await expect(shown(host, fact)).toBeVisible();
    }
    await expect(button(host, 'Call Felix Brandt')).toBeVisible();
    const [headcountId = ''] = await run({
      name: 'headcount.open',
      input: { label: 'Suite', audience: [memberKey(felix.memberId)] },
    });
    await expect(shown(host, 'Not counted · Suite')).toBeVisible();
    await answerAs(services, { tripId, headcountId }, [felix], 'here');
    await expect(shown(host, 'Counted · Suite')).toBeVisible();
    await expect.poll(() => savedOn(host)).toContain(FELIX_PHONE);
    expect(await savedKindsOf(host, hana)).toEqual(['member']);
  });

  await test.step('a guest over the limit has no pass until he is approved', async () => {
    await choose(admin, 'Actions', 'Values and limit');
    await textBox(admin, 'Limit for a guest').fill('2000');
    await textBox(admin, 'Platinum').fill('3,200.50');
    await tap(admin, 'Save values');
    await expect(shown(host, 'No pass yet')).toBeVisible();

    await admin.getByRole('tab', { name: 'Register' }).click();
    await tap(admin, /^Felix Brandt.*over the limit.*£3,200\.50/);
    await expect(shown(admin, 'No pass until approved')).toBeVisible();
    await textBox(admin, 'Why').fill('No open tender');
    await tap(admin, 'Record approval');
    await expect(button(admin, /^Felix Brandt.*Approved/i)).toBeVisible();
    await expect(shown(host, 'Row C, seat 1')).toBeVisible();
  });

  await test.step('a change of host takes the guest off the old host’s phone', async () => {
    await admin.getByRole('tab', { name: 'Companies' }).click();
    await tap(admin, /^Felix Brandt/);
    await tap(admin, /^Callum Reid.*Host/);
    await sheet(admin).getByRole('radio', { name: 'Amara Bello' }).click();
    await expect(shown(host, 'No guests yet')).toBeVisible();
    await expectOnlyHisName(host);
    await expectOnlyHisName(guest);
    await tap(admin, 'Back');
  });

  await tap(admin, 'Trip report');
  await tap(admin, 'Share as PDF');
  await expect(admin.locator('iframe[srcdoc]')).toHaveAttribute(
    'srcdoc',
    /Northgate[^]*Markets[^]*£3,200\.50[^]*Brandt AG/,
  );
});
