import { type ReactElement, useState } from 'react';

import { allCountries } from '@/data/trips/countries';

import { type DeskAdvice, sampleAdvice } from '../../stand-ins/sampleAdvice';
import { SourcePanel } from './SourcePanel';

export function AdvicePanel(): ReactElement {
  const [countryCode, setCountryCode] = useState('IT');

  return (
    <SourcePanel<DeskAdvice> name="advice" title="Advice source">
      {(answers, setAnswer) => {
        const answer = answers[countryCode] ?? sampleAdvice;
        const summary = answer === 'down' ? '' : answer.summary;
        const publish = (form: FormData): void =>
          setAnswer(countryCode, {
            ...sampleAdvice,
            summary: String(form.get('summary')),
            updatedAt: new Date().toISOString(),
          });

        return (
          <article className="card">
            <select
              aria-label="Country"
              value={countryCode}
              onChange={({ target }) => setCountryCode(target.value)}
            >
              {allCountries().map(({ code, name }) => (
                <option key={code} value={code}>
                  {name}
                </option>
              ))}
            </select>
            <form key={countryCode + summary} action={publish}>
              <textarea
                aria-label="Summary"
                name="summary"
                required
                rows={8}

                placeholder="Down for this country"
                defaultValue={summary}
              />
              <div className="line">
                <button>Publish</button>
                <button type="button" onClick={() => setAnswer(countryCode, 'down')}>
                  Break for this country
                </button>
                <button type="button" onClick={() => setAnswer(countryCode, null)}>
                  Restore the sample
                </button>
                <span>A trip asks again when its copy is a day old.</span>
              </div>
            </form>
          </article>
        );
      }}
    </SourcePanel>
  );
}
