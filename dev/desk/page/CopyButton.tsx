import { type ReactElement, useState } from 'react';

import { SECOND } from '@/data/time/instant';

type Props = { text: string; className?: string };

export function CopyButton({ text, className = '' }: Props): ReactElement {
  const [copied, setCopied] = useState(false);

  async function copy(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setCopied(true);
    setTimeout(() => setCopied(false), 2 * SECOND);
  }

  return (
    <button type="button" className={`copy ${className}`} onClick={copy}>
      {text} <span className="capitals">{copied ? 'Copied' : 'Copy'}</span>
    </button>
  );
}
