import { compact } from 'es-toolkit';
import { z } from 'zod';

import { serverCommand } from '../frame/command';
import type { TripRecords } from '../frame/records';
import { refuse } from '../frame/refusal';
import { tripOf } from '../trips/trip';
import {
  announcementGone,
  announcementSchema,
  urgentAlerts,
  whichAnnouncement,
} from './announcementCommands';
import { chasing, pushableOn } from './chasing';
import { getReadership } from './readership';
import type { Announcement, Scheduled } from './records';

export const correctionSchema = announcementSchema.pick({ body: true });

export const findNews = (records: TripRecords, id: string): Announcement | Scheduled | undefined =>
  records.announcement[id] ?? records.scheduled[id];

const correct = serverCommand({
  input: whichAnnouncement.extend({ ...correctionSchema.shape, was: correctionSchema.shape.body }),
  who: 'admin',
  decide(records, { announcementId, body, was }, { actor, seq }) {
    const news = findNews(records, announcementId);
    if (!news) return announcementGone;
    if (news.body === body) return {};
    if (news.body !== was) return refuse('Updated by someone else');
    if (news.kind === 'scheduled') return { put: [{ ...news, body }] };
    return {
      put: [{ ...news, body, correctedIn: seq }],
      alerts: urgentAlerts(records, { ...news, body, createdBy: actor.id }, 'Correction'),
    };
  },
});

const pin = serverCommand({
  input: whichAnnouncement.extend({ isPinned: z.boolean() }),
  who: 'admin',
  decide(records, { announcementId, isPinned }) {
    const announcement = records.announcement[announcementId];
    return announcement ? { put: [{ ...announcement, isPinned }] } : announcementGone;
  },
});

const withdraw = serverCommand({
  input: whichAnnouncement,
  who: 'admin',
  decide: (records, { announcementId: id }) => ({
    remove: compact([findNews(records, id), records.chase[id]]),
  }),
});

const remind = serverCommand({
  input: whichAnnouncement,
  who: 'admin',
  gather: (outside, _input, records) =>
    Promise.all([outside.readMarkers(), pushableOn(outside, records, 'announcements')]),
  decide(records, { announcementId: id }, { actor, now, facts: [markers, pushable] }) {
    const announcement = records.announcement[id];
    if (!announcement) return announcementGone;
    const { unread, offApp } = getReadership(announcement, records, markers);
    const people = [...unread, ...offApp].filter((member) => member.id !== actor.id);
    if (people.length === 0) return refuse('Everyone has read it');
    const title = `Reminder: ${tripOf(records).name}`;
    return chasing(records, people, {
      id,
      pushable,
      at: now,
      topic: 'announcements',
      title,
      body: announcement.body,
    });
  },
});

export const followUpCommands = {
  'announcement.correct': correct,
  'announcement.pin': pin,
  'announcement.withdraw': withdraw,
  'announcement.remind': remind,
};
