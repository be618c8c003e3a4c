import { normalizeText } from '@/data/text/search';

import type { Newcomer } from './stage';

// Made-up people. The numbers are in Ofcom's range for drama, so none of them rings.
const londonNumber = (index: number): string => `+442079460${String(index).padStart(3, '0')}`;

const addressOf = (name: string, domain: string): string =>
  `${normalizeText(name)
    .replaceAll(' ', '.')
    .replace(/[^a-z.]/g, '')}@${domain}.example`;

export const amara: Newcomer = {
  email: 'amara@northgate.example',
  displayName: 'Amara Bello',
  phoneE164: londonNumber(901),
  emergencyName: 'Tunde Bello',
  emergencyPhoneE164: londonNumber(902),
};

export const callum: Newcomer = {
  email: 'callum@northgate.example',
  displayName: 'Callum Reid',
  phoneE164: londonNumber(903),
  emergencyName: 'Morag Reid',
  emergencyPhoneE164: londonNumber(904),
};

export const chiara: Newcomer = {
  email: 'chiara@lumen.example',
  displayName: 'Chiara Russo',
  phoneE164: londonNumber(905),
  dietary: 'Vegan',
  emergencyName: 'Marco Russo',
  emergencyPhoneE164: londonNumber(906),
};

const firstNames = `Aisha Alasdair Anders Angus Anya Arjun Beatriz Ben Bilal Bronwen Cameron Carys
  Catriona Chidi Clara Connor Dafydd Daniela Dev Dmitri Duncan Eilidh Elena Emeka Erin Euan Fatima
  Felix Finlay Fiona Gareth Gemma Giulia Grace Gregor Hamish Hana Hassan Heather Hugo Imogen Ingrid
  Isla Ivan Jamal Jenny Joanna Jonah Julien Karim Katya Keir Kenji Kirsty Kwame Lachlan Laura Leila
  Liam Lorna Lucas Magnus Mairi Marcus Mateo Mei Mina Mira Murray Nadia Naveen Niamh Nico Noor Ola
  Oliver Omar Orla Paolo Patrick Petra Priya Rachel Rafael Rhona Rory Ruth Sam Sanjay Shona Sofia
  Stefan Tamsin Tariq Theo Tom Una Uma Valentina Victor Wei Will Xavier Yasmin Yusuf Zain Zoë`.split(
  /\s+/,
);

const lastNames = `Abara Ångström Baird Brandt Chen Costa Dalgleish Farouk Fraser Haddad Holt Iyer
  Kowalski Lennox Malhotra Muñoz Munro Nakamura Okafor O’Neill Petrov Quinn Reyne Sato Sinclair Taylor
  Urquhart Weiss Young`.split(/\s+/);

const companies = ['northgate', 'vantagesteel', 'kestrel', 'okaforfoods', 'forthlegal'];
const diets = ['Vegetarian', 'No shellfish', 'Coeliac', 'Halal', 'Nut allergy', 'Vegan'];

export const inTurn = (list: string[], index: number): string => list[index % list.length] ?? '';

/** The two lists' lengths share no factor, so no name comes twice in a full trip. */
export const guests = (count: number, first = 0): Newcomer[] =>
  Array.from({ length: count }, (_, offset) => {
    const index = first + offset;
    const lastName = inTurn(lastNames, index * 7);
    const displayName = `${inTurn(firstNames, index)} ${lastName}`;
    const hasKin = index % 11 !== 4;
    return {
      email: addressOf(displayName, inTurn(companies, index)),
      displayName,
      phoneE164: londonNumber(index % 900),
      dietary: index % 7 === 3 ? inTurn(diets, index) : '',
      emergencyName: hasKin ? `${inTurn(firstNames, index + 9)} ${lastName}` : '',
      emergencyPhoneE164: hasKin ? londonNumber((index + 500) % 900) : '',
    };
  });

/** One of Northgate's staff among the Rome group. */
export const arjun = guests(1, 5)[0] as Newcomer;
