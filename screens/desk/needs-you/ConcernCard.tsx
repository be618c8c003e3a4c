import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { QuietLine } from '@/components/ui/QuietLine';
import { RowWords } from '@/components/ui/RowWords';
import type { Concern } from '@/data/desk/concern';
import { refTo, takerOf } from '@/data/desk/stances';
import { countOf } from '@/data/text/plural';
import type { Headcount } from '@/data/updates/records';
import { missingIn } from '@/data/updates/roll';
import { isOpenCount } from '@/data/updates/timeline';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { space } from '@/theme';

import { useRoll } from '../../updates/useRoll';
import { IconTile } from '../IconTile';
import { concernIcons } from './concernIcons';

type Props = { concern: Concern; isFirst: boolean; onFix: () => void; onMore: () => void };

export function ConcernCard({ concern, isFirst, onFix, onMore }: Props): ReactElement {
  const { records, me } = useTrip();
  const {
    topic,
    aboutId = '',
    title,
    detail,
    bitesAt,
    remedies: [remedy],
  } = concern;
  const isBiting = bitesAt <= useNow();
  const taker = takerOf(records, refTo(concern));
  const count = records.headcount[aboutId];

  return (
    <View role="group" aria-label={title}>
      <Panel>
        <View style={styles.head}>
          <IconTile icon={concernIcons[topic]} alarm={isBiting} />
          {count && isOpenCount(count) ? (
            <LiveCount count={count} title={title} detail={detail} />
          ) : (
            <RowWords title={title} detail={detail} />
          )}
        </View>
        {taker && (
          <QuietLine
            icon={Hand}
            label={taker.id === me.id ? 'You are on it' : `${taker.name} is on it`}
          />
        )}
        <View style={styles.buttons}>
          <View style={styles.fix}>
            <ActionButton
              compact
              variant={isFirst ? 'lime' : 'outline'}
              label={remedy.label}
              onPress={onFix}
            />
          </View>
          <IconButton
            variant="outline"
            icon={Ellipsis}
            label={`More for: ${title}`}
            onPress={onMore}
          />
        </View>
      </Panel>
    </View>
  );
}

function LiveCount({
  count,
  title,
  detail,
}: { count: Headcount } & Pick<Concern, 'title' | 'detail'>): ReactElement {
  const { tally, isUnavailable, staleSince } = useRoll(count, { withNames: false });
  if (!tally || isUnavailable || staleSince) return <RowWords title={title} detail={detail} />;
  const missing = missingIn(tally);
  return (
    <RowWords
      detail={detail}
      title={
        missing > 0
          ? `${countOf(missing, 'person is', 'people are')} missing from a count`
          : 'Everyone is here, so the count can close'
      }
    />
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  buttons: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
  fix: { flex: 1 },
});
