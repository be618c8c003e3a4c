import { capitalize } from 'es-toolkit';

import { normalizeText } from '../../text/search';
import type { ListField } from './fields';

/** "E-Mail Address:" gives "emailaddress", and "Room #" gives "roomno". */
export const normaliseHeading = (text: string): string =>
  normalizeText(text)
    .replace(/#|nº/g, 'no')
    .replace(/[^\p{L}\d]/gu, '');

const PERSON = '(guest|attendee|passenger|pax|travell?er|participant|delegate|member|person)s?';
const WHOSE = `(whatis)?(your|${PERSON}|contact|primary|main)?`;
const NUMBER = '(n[or]?|num|numbers?|nummer)?';
const PLACE = '(work|business|office|home|personal|private|other|direct|daytime)?';
const MOBILE = 'mob(ile?|iel)?|cell(ulare?)?|handy|portable|movil|celular|telemovel|gsm|whatsapp';
const PHONE = `(${MOBILE}|(tele)?phones?|tel|telefo(n[oe]?|on))`;
const PHONE_TYPE_SUFFIX = '(geschaftlich|privat|bureau|domicile|professionnel|trabajo)?';
const DIETS =
  'vegetari(an|sch|en|ano)|vegan|pesc[ae]tarian|halal|kosher|co?eliac|(gluten|dairy|lactose|(pea)?nut|shellfish)(free|allergy|intolerant)';
const FIRST_NAME = '(first(name)?|name|vor(name)?|prenom|nombre|nome)';
const LAST_NAME = '(last(name)?|surname|(nach)?name|nom|apellidos?|cognome)';
const CONJUNCTION = '(and|und|et|y|e)?';
const GROUP_KINDS = 'coach|bus|table';

const patterns = (words: Partial<Record<ListField, string>>): [ListField, RegExp][] =>
  Object.entries(words).map(([field, pattern]) => [
    field as ListField,
    new RegExp(`^${WHOSE}(${pattern})$`),
  ]);

// Normalised headings in English, then in the languages of the hotels that send lists back.
const SURE = patterns({
  emergencyPhone: `(emergency|nextofkin|nok|ice)(contact)?1?(${PHONE}+${NUMBER}|no|number)|${PHONE}(emergency(contact)?|durgence|deemergencia|diemergenza)|notfall(nummer|telefon)`,
  emergencyName: `(name(of)?)?(emergency|nextofkin|nok|ice)(contacts?)?1?((full)?name(and)?(${PHONE}?${NUMBER})|details|info|person)?|notfallkontakt|contactdurgence|personneaprevenir|contactodeemergencia|contattodiemergenza`,
  firstName: '(first|given|fore|christian|f)names?|first|vorname|prenom|voornaam',
  middleName: '(middle|additional)names?|tussenvoegsel',
  lastName:
    '(last|family|sur|second|l)name|last|nachname|familienname|nomdefamille|cognome|(primer)?apellido[s1]?|achternaam|sobrenome|apelido',
  secondSurname: 'secondsurname|segundoapellido|apellido2',
  // Order matters: this pattern also matches "firstname" and "lastname".
  name: `(full|display|complete)?names?((as)?(on|in|per)passport)?|passportname|nameof(guest|attendee|passenger|travell?er)|${FIRST_NAME}${CONJUNCTION}${LAST_NAME}|${LAST_NAME}${CONJUNCTION}${FIRST_NAME}|nomcomplet|nom(br)?ecompleto|nominativo|nom|nome|nombre|naam`,
  email: `${PLACE}(adresse|indirizzo)?e?mail\\d?(add?ress?e?|value|id|displayname)?\\d?|courriel|adressedemessagerie|(direccionde)?correo(electronico)?`,
  phoneKind: 'phone\\d(type|label)',
  diallingCode: `${PHONE}?(country|dial(l?ing)?|calling){1,2}code`,
  phone: `${PLACE}(n(o|umero)?(d[ei])?)?${PHONE}{1,2}${PHONE_TYPE_SUFFIX}${NUMBER}\\d?(value)?|contact(no|number)`,
  company:
    '(client)?(company|organi[sz]ation|org|employer|firm|business)1?(name)?|firma|unternehmen|societe|entreprise|empresa|azienda|societa|bedrijf',
  jobTitle:
    'job(title|role)?|position|designation|organi[sz]ation1?title|funktion|fonction|poste|cargo|puesto|qualifica|functie',
  dietary: `.*(diet|all?erg|intoll?eran|unvertraglich).*|(special)?(meal|food)s?(preference|choice|requirement|request|restriction|need)?s?|ernahrung|essen(swunsche?)?|regime(alimentaire)?|${DIETS}`,
  rsvp: 'rsvp(status)?|attendeestatus|((will|can|are)you(be)?)?(attend(ing|ance)?|coming)|zusage|teilnahme|presence|asistencia',
  groups: `(sub)?groups?(name|membership|\\d|${NUMBER})|labels|categories|tags|team|(${GROUP_KINDS})(group|${NUMBER})|grupp[eo]|groupe|grupo|groep`,
  package: '(hospitality|travel|ticket)?package(name|type)?|paket|forfait|paquete|pacchetto|pakket',
  host: 'host(name|edby)?|invitedby|guestof|gastgeber',
  hotel: '(hotel|accommodation|property)(name)?|albergo',
  room: `(hotel)?(room|rm|zimmer|kamer)(${NUMBER}|allocation|assigned)|spacenumber|(n|no|numero)?(de|di)?(chambre|habitacion|camera|quarto)`,
  roomType:
    '(room|rm|bed|space|unit)(type|category)(label)?|typeofroom|tipologia|zimmer(typ|art|kategorie)|typedechambre|tipo(de|di)?(camera|habitacion)',
  checkIn: '(hotel)?checkin(date|day)?',
  checkOut: '(hotel)?checkout(date|day)?',
});

/** These count only where no other column gives the field. */
const LIKELY = patterns({
  name: `${PERSON}|(client|customer|employee|player|invitee|leadguest|leadpassenger)(name)?|who|contact|gast(name)?|ospite`,
  jobTitle: 'title|occupation|profession',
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
      .map(normaliseHeading)
      .flatMap((text) => known.filter(([, pattern]) => pattern.test(text)));
    return matches[0]?.[0] ?? null;
  };

export const sureField = matcher(SURE);
export const likelyField = matcher(LIKELY);

const mobileWords = new RegExp(MOBILE);
export const saysMobile = (heading: string): boolean => mobileWords.test(normalizeText(heading));

const DIET_HEADING = new RegExp(`^(${DIETS})$`);

/** Matches a yes/no column for one diet, such as "Nut allergy". */
export const isDietFlagHeading = (heading: string): boolean =>
  DIET_HEADING.test(normaliseHeading(heading));

/** Matches a form's "If yes, please specify", which continues the previous column. */
export const isFollowUpHeading = (heading: string): boolean =>
  /^(if (yes|so|other)|please (specify|give details)|details$)/i.test(heading);

const groupKindWords = new RegExp(`^(${GROUP_KINDS})\\b`, 'i');

/** "Coach" for a column headed "COACH NO.". */
export const groupKindOf = (heading: string): string =>
  capitalize(groupKindWords.exec(heading)?.[0] ?? '');
