import * as fc from 'fast-check';

import { Refused } from '@/api/failure';
import { commands } from '@/data/frame/commands';
import { commandCallSchema } from '@/data/frame/protocol';
import { SECOND } from '@/data/time/instant';
import { tripOf } from '@/data/trips/trip';
import { createRunner } from '@/functions/src/runner/runner';

import { MEMBERS, ORGANISERS, OWNER } from '../rights';
import { userNamed } from '../samples';
import { diceFrom } from './dice';
import { gestures, inputFor } from './gestures';
import { GOOD_LINE, mishaps } from './mishaps';
import { furnish } from './opening';
import { watchServer } from './watchServer';

/** How often each step comes. The rest have 3, and deletions 1, so that a trip keeps its contents. */
const WEIGHTS = {
  'goes offline': 20,
  'loses replies': 12,
  'hears changes late': 8,
  'gets a good signal': 45,
  restarts: 8,
  'is killed while saving': 6,
  'has a wrong clock': 6,
  'types the code': 10,
  'trip.archive': 1,
  'member.leave': 1,
  'member.setRole': 10,
  'member.merge': 6,
  'item.edit': 12,
  'room.assign': 12,
  'group.place': 9,
  'package.give': 9,
  'pass.assign': 18,
  'experience.edit': 12,
  'place.claim': 6,
  'place.give': 6,
  'list.import': 12,
  'member.replace': 5,
};

const stepNames = Object.keys({ ...gestures, ...mishaps }).flatMap((name) =>
  Array(WEIGHTS[name] ?? (/delete|lift/.test(name) ? 1 : 3)).fill(name),
);

/** Each step is a name and the seed of its choices, so a failing history shrinks by losing steps. */
export const histories = fc.array(
  fc.noShrink(fc.tuple(fc.constantFrom(...stepNames), fc.integer({ min: 1, max: 2 ** 31 - 2 }))),
  { maxLength: 80, size: 'max' },
);

const ROLES = { owner: OWNER, admin: ORGANISERS };

/** Niamh has two devices, and Zoe has yet to join. They share two instances of the server. */
async function openingScene(world, note) {
  world.reset();
  const server = watchServer(world.ledger, note);
  const newInstance = () => createRunner(world.ledger, () => Date.now());
  const instances = [newInstance(), newInstance()];
  const phones = [];
  for (const name of ['Niamh', 'Mira', 'Tom', 'Niamh', 'Ola', 'Zoe']) {
    const [phone, place] = [await world.phoneOf(name), phones.length % 2];
    const received = new Set();
    phone.backend.runCommands = (call) =>
      phone.line.request((sent) => {
        const [{ id }] = sent.operations;
        if (received.has(id)) note('a repeat');
        received.add(id);
        return instances[place].runCall(commandCallSchema.parse(sent), userNamed(name));
      }, call);
    phones.push(phone);
  }

  const [niamh, mira, tom, , ola] = phones;
  const tripId = await world.tripOf(niamh, { coadmins: [mira], travellers: [tom, ola] });
  niamh.line.set({ offline: true });
  await furnish((...order) => niamh.queue(tripId, ...order).then(() => niamh.shown(tripId)));
  niamh.line.set(GOOD_LINE);
  await world.pass();
  server.isUnderWay = true;
  const restartInstance = (phone) => void (instances[phones.indexOf(phone) % 2] = newInstance());
  return { world, server, phones, tripId, restartInstance };
}

/** Plays the steps, and gives the scene with each command sent and a line of story for each step. */
export async function play(world, steps, note) {
  const scene = { ...(await openingScene(world, note)), sent: [], story: [] };
  const { phones, tripId, sent, story } = scene;
  const roleOn = (phone) =>
    phone.state.trips[tripId]?.copyKeys && phone.state.trips[tripId].access.role;
  const nameOn = (phone) => `${phone.uid} (phone ${phones.indexOf(phone)})`;

  // Nothing is awaited, since on a bad line the answer may never come.
  function send(phone, name, input) {
    story.push(`${nameOn(phone)} sends ${name} ${JSON.stringify(input)}`);
    phone[commands[name].waitsOffline ? 'queue' : 'ask'](tripId, name, input).then(
      (id) => sent.push({ id, name, phone }),
      (error) => note(error instanceof Refused ? 'a refusal at once' : 'no answer'),
    );
  }

  for (const [planned, seed] of steps) {
    const dice = diceFrom(seed);
    const isTimeToRestore =
      tripOf(scene.server.records).status === 'archived' && dice.int(0, 3) === 0;
    const name = isTimeToRestore ? 'trip.restore' : planned;
    const roles = ROLES[commands[name]?.who ?? dice.of(['admin', 'member'])] ?? MEMBERS;
    const able = phones.filter((each) => roles.includes(roleOn(each)));
    const phone = dice.of(able.length > 0 ? able : phones);
    if (name in mishaps) {
      story.push(`${nameOn(phone)} ${name}`);
      await mishaps[name]({
        ...scene,
        dice,
        phone,
        outsider: phones.findLast((each) => !roleOn(each)),
      });
    } else if (able.length > 0) {
      // Now and then everyone has the same idea at once.
      for (const each of dice.int(0, 4) === 0 ? able : [phone]) {
        const input = inputFor(name, dice, each.shown(tripId), each.memberId(tripId));
        if (input) send(each, name, input);
      }
    }
    // With no pause at all, the next step races this one.
    if (dice.int(0, 3) > 0) await world.pass(dice.of([0, 0, 20, SECOND]));
  }
  return scene;
}
