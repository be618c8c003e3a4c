import { itemLink, linkTo } from '../desk/links';
import type { Decision } from '../frame/command';
import type { AnyonesContext } from '../frame/followUps';
import type { Item } from '../itinerary/records';
import { createNotices } from '../notices/createNotices';
import type { NoticeWords } from '../notices/wording';

const wording = {
  placed: { heading: 'You have a place', detail: 'It is in your itinerary.' },
  lost: {
    heading: 'You no longer have a place',
    detail: 'Ask an organiser if this is unexpected.',
  },
  revealed: { heading: 'A surprise', detail: 'Find it in your itinerary.' },
};

/** It keeps the title, since whoever lost a place may have lost sight of its item too. */
type PlaceNews = { itemId: string; title: string; news: keyof typeof wording };

export function describePlaceNews({ title, news }: PlaceNews): NoticeWords {
  const { heading, detail } = wording[news];
  return { title: `${heading}: ${title}`, detail, typed: [] };
}

/** Creates a push alert and a notice for each of `recipientIds` except the actor. */
export function tellAboutPlace(
  recipientIds: string[],
  { id: itemId, title }: Item,
  news: PlaceNews['news'],
  context: AnyonesContext,
): Decision {
  const memberIds = recipientIds.filter((id) => id !== context.actor?.id);
  if (memberIds.length === 0) return {};
  const content = { itemId, title, news };
  const message = describePlaceNews(content);
  const link = news === 'lost' ? linkTo.updates : itemLink(itemId);
  return {
    // `createdBy` is empty, since the actor could be the traveller who gave up the place.
    put: createNotices(memberIds, { ...content, topic: 'place', createdBy: '' }, context),
    alerts: [
      {
        topic: 'personal',
        memberIds,
        title: message.title,
        body: message.detail,
        urgent: false,
        link,
      },
    ],
  };
}
