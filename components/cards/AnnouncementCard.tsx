import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TextPiece } from '@/data/text/links';

import type { HeadlineWords } from '../ui/Headline';
import { Panel } from '../ui/Panel';
import { StateTag } from '../ui/StateTag';
import { Words } from '../ui/Words';
import { CardHead } from './CardHead';

type Props = HeadlineWords & {
  body: TextPiece[];
  isUrgent: boolean;
  isNew?: boolean;
  onOpenLink: (url: string) => void;
  children?: ReactNode;
};

export function AnnouncementCard({
  body,
  isUrgent,
  isNew,
  onOpenLink,
  children,
  ...words
}: Props): ReactElement {
  return (
    <Panel>
      <CardHead {...words}>
        {isUrgent && <StateTag label="Urgent" tone="alarm" />}
        {isNew && <StateTag label="New" tone="lime" />}
      </CardHead>
      <Words selectable>
        {body.map(({ text, url }, index) =>
          url ? (
            <Words
              key={index}
              role="link"
              tone="accent"
              style={styles.link}
              onPress={() => onOpenLink(url)}
            >
              {text}
            </Words>
          ) : (
            text
          ),
        )}
      </Words>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
