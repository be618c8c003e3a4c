import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, themedStyles } from '@/theme';

export function Grabber(): ReactElement {
  return <View style={useStyles().grabber} />;
}

const useStyles = themedStyles((palette) => ({
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: corner.round,
    backgroundColor: palette.hairline,
  },
}));
