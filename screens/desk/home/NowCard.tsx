import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Headline } from '@/components/ui/Headline';
import { Panel } from '@/components/ui/Panel';
import { leadFor } from '@/data/desk/now';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { corner, space } from '@/theme';

import { useFollow } from '../useFollow';

export function NowCard(): ReactElement | null {
  const { records, me, amAdmin } = useTrip();
  const follow = useFollow();
  const lead = leadFor(records, me, useNow());
  if (!lead) return null;

  const { to, ...words } = lead;
  return (
    <Panel variant="lime" style={amAdmin && styles.slim} onPress={to && (() => follow(to))}>
      <Headline {...words} variant={amAdmin ? 'heading' : 'title'} />
    </Panel>
  );
}

// An admin has more above the plan than a traveller does.
const styles = StyleSheet.create({
  slim: { paddingVertical: space.sm, paddingHorizontal: space.md, borderRadius: corner.card },
});
