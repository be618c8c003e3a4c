import { type ComponentProps, useState } from 'react';

import type { Option, OptionSheet } from '@/components/sheets/OptionSheet';

type Choice = { title: string; options: Option[]; open: (id: string) => void };

type PinChoice = {
  offer: (choice: Choice) => void;
  sheet: ComponentProps<typeof OptionSheet<string>>;
};

/** Opens the one thing that a pin stands for, or asks which of several. */
export function usePinChoice(): PinChoice {
  const [choice, setChoice] = useState<Choice>();

  return {
    offer(offered) {
      const [first, second] = offered.options;
      if (first && !second) offered.open(first.value);
      else setChoice(offered);
    },
    sheet: {
      visible: choice !== undefined,
      title: choice?.title ?? '',
      options: choice?.options ?? [],
      onChoose: (id) => choice?.open(id),
      onClose: () => setChoice(undefined),
    },
  };
}
