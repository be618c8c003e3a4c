import { type ReactElement, useState } from 'react';

import { useTrip } from '@/hooks/useTrip';

import { DeadEnd } from '../../shared/DeadEnd';
import { CheckStep } from './CheckStep';
import { ChooseStep } from './ChooseStep';
import type { DraftProps, ImportDraft } from './draft';
import { MatchStep } from './MatchStep';

export function ImportScreen(): ReactElement {
  const { canEdit } = useTrip();
  const [step, setStep] = useState<'choose' | 'match' | 'check'>('choose');
  const [pasted, setPasted] = useState('');
  const [draft, setDraft] = useState<ImportDraft>();
  const onChange: DraftProps['onChange'] = (change) =>
    setDraft((before) => before && { ...before, ...change });

  function open(opened: ImportDraft): void {
    setDraft(opened);
    setStep('match');
  }

  if (!canEdit)
    return <DeadEnd title="This trip is archived" detail="Restore it to import a list." />;
  if (!draft || step === 'choose')
    return <ChooseStep draft={draft} pasted={pasted} onPaste={setPasted} onOpen={open} />;
  return step === 'match' ? (
    <MatchStep
      draft={draft}
      onChange={onChange}
      onBack={() => setStep('choose')}
      onNext={() => setStep('check')}
    />
  ) : (
    <CheckStep draft={draft} onChange={onChange} onBack={() => setStep('match')} />
  );
}
