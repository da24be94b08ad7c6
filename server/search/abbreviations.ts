import { normalizeName } from './normalize';

// An expansion must start with the same letter as its abbreviation.
const EXPANSIONS_BY_ABBREVIATION = {
  // English
  st: 'street saint sankt sant sint',
  rd: 'road',
  ave: 'avenue',
  av: 'avenue avenida avinguda',
  blvd: 'boulevard',
  dr: 'drive doctor doktor docteur',
  ln: 'lane',
  ct: 'court',
  pl: 'place platz plaza',
  sq: 'square',
  hwy: 'highway',
  pkwy: 'parkway',
  cres: 'crescent',
  ter: 'terrace',
  cl: 'close',
  cir: 'circle',
  gdns: 'gardens',
  mt: 'mount mont',
  ft: 'fort',
  pk: 'park',
  stn: 'station',
  ctr: 'centre center',
  center: 'centre',
  intl: 'international',
  n: 'north',
  s: 'south',
  e: 'east',
  w: 'west',
  ne: 'northeast',
  nw: 'northwest',
  se: 'southeast',
  sw: 'southwest',
  // German
  str: 'strasse',
  hbf: 'hauptbahnhof',
  bhf: 'bahnhof',
  bf: 'bahnhof',
  bgm: 'bürgermeister',
  prof: 'professor',
  kh: 'krankenhaus',
  kita: 'kindertagesstätte',
  uni: 'universität university université universidad',
  gr: 'große großer groß',
  kl: 'kleine kleiner klein',
  // French
  ste: 'sainte',
  bd: 'boulevard',
  fbg: 'faubourg',
  rte: 'route',
  ch: 'chemin',
  imp: 'impasse',
  gal: 'général',
  // Spanish
  c: 'calle carrer',
  avda: 'avenida',
  pza: 'plaza',
  ctra: 'carretera',
  po: 'paseo',
  sta: 'santa',
  sto: 'santo',
  gral: 'general',
};

// Abbreviations that also end compound words, as in "Bahnhofstr."
const COMPOUND_ENDINGS = [
  ['strasse', 'str'],
  ['str', 'strasse'],
  ['platz', 'pl'],
  ['gasse', 'g'],
  ['straat', 'str'],
] as const;

const equivalentsByWord = new Map<string, string[]>();
for (const [abbreviation, expansions] of Object.entries(EXPANSIONS_BY_ABBREVIATION)) {
  for (const expansion of normalizeName(expansions).split(' ')) {
    equivalentsByWord.set(abbreviation, [
      ...(equivalentsByWord.get(abbreviation) ?? []),
      expansion,
    ]);
    equivalentsByWord.set(expansion, [...(equivalentsByWord.get(expansion) ?? []), abbreviation]);
  }
}

/** A normalized word of a name, followed by its abbreviations or expansions. */
export function getSpellings(word: string): string[] {
  const spellings = [word];
  // A single letter in a name is more often an initial than an abbreviation.
  if (word.length > 1) {
    spellings.push(...(equivalentsByWord.get(word) ?? []));
  }
  for (const [ending, replacement] of COMPOUND_ENDINGS) {
    if (word.length > ending.length && word.endsWith(ending)) {
      spellings.push(word.slice(0, -ending.length) + replacement);
    }
  }
  return spellings;
}
