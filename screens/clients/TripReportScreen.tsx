import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { QuotaRow } from '@/components/cards/QuotaRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Headline } from '@/components/ui/Headline';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { TallyRow } from '@/components/ui/TallyRow';
import { TallyTile } from '@/components/ui/TallyTile';
import { Words } from '@/components/ui/Words';
import { isCorporate, organisationOf } from '@/data/clients/booking';
import { formatMoney } from '@/data/clients/money';
import { printedReport } from '@/data/clients/printedReport';
import { registerTermsOf } from '@/data/clients/register';
import { buildTripReport, describeApprovals, type Turnout } from '@/data/clients/report';
import { dotted } from '@/data/text/join';
import { countOf } from '@/data/text/plural';
import { isOver } from '@/data/trips/status';
import { sharePdf } from '@/device/printing';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { useTrip } from '@/hooks/useTrip';

import { PlainPage } from '../shared/PlainPage';
import { NotCorporate } from './NotCorporate';

export function TripReportScreen(): ReactElement {
  const { trip, records } = useTrip();
  const [now, toast] = [useNow(), useToast()];
  const report = useMemo(() => buildTripReport(records, now), [records, now]);
  if (!isCorporate(records)) return <NotCorporate />;

  const { text, turnout, value } = report;
  const { currency } = registerTermsOf(records);
  const share = (): void =>
    void sharePdf(printedReport(records, now)).catch(() =>
      toast({ message: 'The PDF could not be made. Try again.' }),
    );

  const renderTurnout = (label: string, rows: Turnout[]): ReactNode =>
    rows.length > 0 && (
      <View>
        <GroupLabel label={label} note={text.attending} />
        {rows.map(({ name, attending, invited }, index) => (
          <QuotaRow key={index} title={name} taken={attending} total={invited} />
        ))}
      </View>
    );

  return (
    <PlainPage
      eyebrow={organisationOf(records)}
      title="Trip report"
      detail={dotted(trip.name, !isOver(trip, now) && 'so far')}
      footer={<ActionButton icon={Share} label="Share as PDF" onPress={share} />}
    >
      <TallyRow>
        <TallyTile value={turnout.invited} label="Invited" />
        <TallyTile value={turnout.attending} label={text.attending} />
        <TallyTile value={turnout.absent} label={text.absent} />
      </TallyRow>
      <Panel variant="navy">
        <Headline
          eyebrow="Value by cost centre"
          title={formatMoney(value, currency)}
          detail={describeApprovals(report)}
        />
        <View>
          {report.byCostCentre.map((centre) => (
            <View key={centre.name}>
              <ListRow
                title={centre.name}
                detail={countOf(centre.guests, 'guest')}
                status={<Words variant="strong">{formatMoney(centre.value, currency)}</Words>}
                hairline={false}
              />
              <ProgressLine label={`Share of ${centre.name}`} value={centre.value} total={value} />
            </View>
          ))}
        </View>
      </Panel>
      {report.passes.length > 0 && (
        <View>
          <GroupLabel label="Passes" note="Used" />
          {report.passes.map(({ id, name, held, given, used }) => (
            <QuotaRow
              key={id}
              title={name}
              detail={`${given} given out`}
              taken={used}
              total={held}
            />
          ))}
        </View>
      )}
      {renderTurnout('By company', report.byCompany)}
      {renderTurnout('By host', report.byHost)}
      <Words variant="quiet">{text.method}</Words>
    </PlainPage>
  );
}
