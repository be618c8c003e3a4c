import { isRefusal, refuse } from '@/data/frame/refusal';

import { pickFile } from '../files';
import type { Contacts } from './types';

// Cards carry photographs, so a whole address book can be this large.
const MOST_MEGABYTES = 20;

export const addressBook: Contacts = {
  label: 'Choose a .vcf file',
  detail: 'Export your contacts as a vCard file. You choose who to add, and check them first.',

  async read() {
    const file = await pickFile(['.vcf', 'text/vcard']);
    if (!file) return undefined;
    if (file.size > MOST_MEGABYTES * 2 ** 20)
      return refuse(`That file is over ${MOST_MEGABYTES} MB. Export fewer contacts.`);

    const { readContactCards } = await import('@/data/lists/fileFormats');
    const cards = readContactCards(await file.bytes());
    if (isRefusal(cards)) return cards;
    return cards.map(({ name, email, phone }, index) => ({
      id: `${file.name} ${file.size} ${index}`,
      name,
      email,
      phoneE164: phone,
    }));
  },
};
