import { capitalize } from 'es-toolkit';

import { fold } from '../../text/search';
import type { ListField } from './fields';

/** "E-Mail Address:" gives "emailaddress", and "Room #" gives "roomno". */
export const squash = (text: string): string =>
  fold(text)
    .replace(/#/g, 'no')
    .replace(/[^\p{L}\d]/gu, '');

const PERSON = '(guest|attendee|passenger|pax|travell?er|participant|delegate|member|person)s?';
const WHOSE = `(whatis)?(your|${PERSON}|contact|primary|main)?`;
const NUMBER = '(n[or]?|num|numbers?|nummer)?';
const PLACE = '(work|business|office|home|personal|private|other|direct|daytime)?';
const MOBILE = 'mob(ile?|iel)?|cell(ulare?)?|handy|portable|movil|celular|telemovel|gsm|whatsapp';
const PHONE = `(${MOBILE}|(tele)?phones?|tel|telefo(n[oe]?|on))`;
const GROUP_KINDS = 'coach|bus|table';

const patterns = (words: Partial<Record<ListField, string>>): [ListField, RegExp][] =>
  Object.entries(words).map(([field, pattern]) => [
    field as ListField,
    new RegExp(`^${WHOSE}(${pattern})$`),
  ]);

// Squashed headings in English, then in the languages of the hotels that send lists back.
const SURE = patterns({
  emergencyPhone: `(emergency|nextofkin|nok|ice)(contact)?1?(${PHONE}+${NUMBER}|no|number)|${PHONE}emergency(contact)?`,
  emergencyName: `(name(of)?)?(emergency|nextofkin|nok|ice)(contacts?)?1?((full)?name(and)?(${PHONE}?${NUMBER})|details|info|person)?|notfallkontakt|contactdurgence`,
  name: '(full|display|complete)?names?((as)?(on|in|per)passport)?|passportname|nameof(guest|attendee|passenger|travell?er)|name(and)?surname|first(name)?(and)?lastname|(last(name)?|surname)first(name)?|nomcomplet|nombrecompleto|nombreyapellidos?|nomeecognome|nominativo|nom|nome|nombre|naam',
  firstName: '(first|given|fore|christian|f)names?|first|vorname|prenom|voornaam',
  middleName: '(middle|additional)names?|tussenvoegsel',
  lastName:
    '(last|family|sur|second|l)name|last|nachname|familienname|nomdefamille|cognome|apellidos?|achternaam|sobrenome|apelido',
  email: `${PLACE}(adresse|indirizzo)?e?mail\\d?(add?ress?e?|value|id)?\\d?|courriel|correo(electronico)?`,
  phoneKind: 'phone\\d(type|label)',
  phone: `${PLACE}(numerod[ei])?${PHONE}{1,2}${NUMBER}\\d?(value)?|contact(no|number)`,
  company:
    '(client)?(company|organi[sz]ation|org|employer|firm|business)1?(name)?|firma|unternehmen|societe|entreprise|empresa|azienda|societa|bedrijf',
  jobTitle:
    'job(title|role)?|position|designation|organi[sz]ation1?title|funktion|fonction|poste|cargo|puesto|qualifica|functie',
  dietary:
    '.*(diet|allerg|intoleran).*|(special)?(meal|food)s?(preference|choice|requirement|request|restriction|need)?s?|ernahrung|regime(alimentaire)?',
  rsvp: 'rsvp(status)?|attendeestatus|attending|attendance|coming',
  groups: `(sub)?groups?(name|membership|\\d|${NUMBER})|labels|categories|tags|team|(${GROUP_KINDS})(group|${NUMBER})|grupp[eo]|groupe|grupo|groep`,
  package: '(hospitality|travel|ticket)?package(name|type)?|paket|forfait|paquete|pacchetto|pakket',
  host: 'host(name|edby)?|invitedby|guestof|gastgeber',
  hotel: '(hotel|accommodation|property)(name)?|albergo',
  room: `(hotel)?(room|rm|zimmer|kamer)(${NUMBER}|allocation|assigned)|(n|no|numero)?(de|di)?(chambre|habitacion|camera|quarto)`,
  roomType:
    '(room|rm|bed)(type|category)|typeofroom|zimmer(typ|art|kategorie)|typedechambre|tipo(de|di)?(camera|habitacion)',
  checkIn: '(hotel)?checkin(date|day)?',
  checkOut: '(hotel)?checkout(date|day)?',
});

/** These count only where no other column gives the field. */
const LIKELY = patterns({
  name: `${PERSON}|(client|customer|employee|player|invitee|leadguest|leadpassenger)(name)?|who|contact|gast(name)?|ospite`,
  jobTitle: 'title|occupation',
  rsvp: '(res|resv|reservation|booking|registration|invitation)?status|response|reply',
  package: 'ticket(type|class)|tier',
  host: '(account|relationship)(manager|owner)',
});

const SOMEONE_ELSES = /\((assistant|pa|host|buyer|partner|spouse|hotel|fax|type)\b/i;

const matcher =
  (known: [ListField, RegExp][]) =>
  (heading: string): ListField | null => {
    // The start alone may name the field, as in "Name (Last, First)" and "Company / Club".
    const bare = SOMEONE_ELSES.test(heading) ? heading : heading.replace(/[([][^]*/, '');
    const matches = [heading, bare, bare.replace(/\/.*/, '')]
      .map(squash)
      .flatMap((text) => known.filter(([, pattern]) => pattern.test(text)));
    return matches[0]?.[0] ?? null;
  };

export const sureField = matcher(SURE);
export const likelyField = matcher(LIKELY);

const mobileWords = new RegExp(MOBILE);
export const saysMobile = (heading: string): boolean => mobileWords.test(fold(heading));

const groupKindWords = new RegExp(`^(${GROUP_KINDS})\\b`, 'i');

/** "Coach" for a column headed "COACH NO.". */
export const groupKindOf = (heading: string): string =>
  capitalize(groupKindWords.exec(heading)?.[0] ?? '');
