import History from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';

import { sportArt } from '@/components/art/sportArt';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { Words } from '@/components/ui/Words';
import type { Instant } from '@/data/time/instant';
import { formatDay, formatMoment } from '@/data/time/words';
import { dayAt } from '@/data/time/zoned';
import { countryName } from '@/data/trips/countries';
import { useReach } from '@/hooks/useReach';
import { useTrip } from '@/hooks/useTrip';

import { useGoBack } from '../shared/useGoBack';
import { useAdvice } from './useAdvice';

export function AdviceScreen(): ReactElement {
  const { trip } = useTrip();
  const reach = useReach();
  const { advice, isStale, refreshing } = useAdvice();
  const { problem, busy, run } = refreshing;
  const dayOf = (instant: Instant): string => formatDay(dayAt(instant, trip.timeZone), 'withYear');
  const [lead, ...paragraphs] = advice?.summary.split(/\n\s*\n/) ?? [];
  const url = advice?.url;

  return (
    <Page
      header={
        <HeaderBand
          art={sportArt[trip.sport]}
          eyebrow="Travel advice"
          title={countryName(trip.countryCode) ?? trip.city}
          detail={advice ? `Last updated ${dayOf(advice.updatedAt)}` : trip.name}
          onBack={useGoBack()}
        />
      }
      footer={
        url && (
          <ActionButton
            variant="outline"
            icon={ExternalLink}
            label="Read the full advice"
            onPress={() => reach.open(url)}
          />
        )
      }
    >
      {advice ? (
        <>
          {isStale && (
            <Callout
              icon={History}
              title={`Saved copy from ${dayOf(advice.fetchedAt)}`}
              detail={
                problem
                  ? 'It could not be checked, so it may be out of date.'
                  : 'Checking for changes.'
              }
              action={problem && { label: 'Try again', onPress: run }}
            />
          )}
          <Panel variant="well">
            <GroupLabel label="Summary" />
            <Words variant="rowTitle" selectable>
              {lead}
            </Words>
          </Panel>
          {paragraphs.map((paragraph, index) => (
            <Words key={index} selectable>
              {paragraph}
            </Words>
          ))}
          <GroupLabel label="About this advice" />
          <Panel rows>
            <FactRow icon={Landmark} title={advice.source} detail="Source" />
            <FactRow
              icon={CloudOff}
              title={`Fetched ${formatMoment(advice.fetchedAt, trip.timeZone)}`}
              detail="Saved on this phone, to read with no signal"
              hairline={false}
            />
          </Panel>
        </>
      ) : problem ? (
        <LoadFailed title="Advice unavailable" detail={problem.message} busy={busy} onRetry={run} />
      ) : (
        <LoadingRows label="Loading travel advice" />
      )}
    </Page>
  );
}
