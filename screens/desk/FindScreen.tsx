import { type ReactElement, useDeferredValue, useState } from 'react';

import { SearchField } from '@/components/fields/SearchField';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { Page } from '@/components/ui/Page';

import { useGoBack } from '../shared/useGoBack';
import { FindResults } from './FindResults';

export function FindScreen(): ReactElement {
  const goBack = useGoBack();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Page
      scroll={false}
      header={<HeaderBand form="compact" title="Find" onBack={goBack} />}
      pinned={
        <SearchField
          label="Name, company, room, flight or seat"
          autoFocus
          value={query}
          onChange={setQuery}
        />
      }
    >
      <FindResults query={deferredQuery} />
    </Page>
  );
}
