import { itemLink, linkTo } from '../desk/links';
import type { Decision } from '../frame/command';
import type { AnyonesContext } from '../frame/followUps';
import type { Item } from '../itinerary/records';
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

/** A push, and a notice in Updates, for each of them but whoever caused it. */
export function tellAboutPlace(
  everyone: string[],
  { id: itemId, title }: Item,
  news: PlaceNews['news'],
  { actor, now, seq, newId }: AnyonesContext,
): Decision {
  const memberIds = everyone.filter((id) => id !== actor?.id);
  if (memberIds.length === 0) return {};
  const told = { itemId, title, news, createdBy: '', createdAt: now, position: seq };
  const words = describePlaceNews(told);
  const link = news === 'lost' ? linkTo.updates : itemLink(itemId);
  return {
    // It has no author, who could be the traveller whose place this was.
    put: memberIds.map((memberId) => ({
      ...told,
      kind: 'notice',
      id: newId(),
      topic: 'place',
      memberId,
    })),
    alerts: [
      { topic: 'personal', memberIds, title: words.title, body: words.detail, urgent: false, link },
    ],
  };
}
