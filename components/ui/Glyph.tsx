import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, usePalette } from '@/theme';

const points = { small: 14, regular: 18, medium: 20, large: 24 } as const;

type Props = { icon: LucideIcon; tone?: Tone; size?: keyof typeof points };

/** An icon in its surface's colours. It is decoration, so the words or control beside it speak. */
export const Glyph = memo(function Glyph({
  icon: Icon,
  tone = 'text',
  size = 'regular',
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Icon color={palette[tone]} size={points[size]} />
    </View>
  );
});
