import { foldSearchText } from '../common/search';

/** What a column holds, apart from whose it is. Each pattern matches a heading's other words, joined without spaces. */
const ATTRIBUTE_PATTERNS = {
  firstName: /^(legal)?(first(name)?|(fore|given|christian|f)names?|vorname|prenom|voornaam)$/,
  lastName: /^(legal)?(last(name)?|(sur|family|l|nach|familien)name|nom(famille)?|achternaam|apellidos?)$/,
  name: /^(full)?name$/,
  dob: /^(dob|(date)?birth(date|day)?|born|geburts(tag|datum)|(date)?naissance|geboortedatum|fechanacimiento)$/,
  gender: /^(gender|sex|geschlecht|sexe|genre|geslacht|sexo|genero)$/,
  email: /^(login|home|work|haupt|weitere|adresse)?(e?mail|courriel|correo)(add?resse?)?$/,
  phone: /^(home|work|day|evening)?(mobile?|cell|handy|(tele)?phone|tel|telefon)+(number|nummer|no)?$/,
  type: /^type$/,
  relationship: /^relation(ship)?$/,
};

/** Whose column it is. The first owner named wins, so "Student's parent email" is the parent's. */
const OWNER_PATTERNS = {
  mother: /^(mother|mum|mom|mutter|mere|moeder|madre)s?$/,
  father: /^(father|dad|vater|pere|vader|padre)s?$/,
  parent: /^(parent|guardian|carer|caregiver|eltern|erziehungsberechtigter?|ouder)s?$/,
  contact: /^contacts?$/,
  child: /^(child|camper|student|pupil|participant|scout|member|youth|kind|kindes|enfant)s?$/,
};

const FILLER_WORD = /^(of|the|or|and|de|du|la|des|der|required|optional|dd|mm|yy|yyyy|m|f)$/;

type Attribute = keyof typeof ATTRIBUTE_PATTERNS;
type Owner = keyof typeof OWNER_PATTERNS;

export interface HeadingMeaning {
  attribute?: Attribute;
  owner?: Owner;
  /** The guardian's number, as in "Parent 2 email". */
  ordinal?: number;
}

export function isGuardianOwner(owner: Owner | undefined): boolean {
  return owner === 'parent' || owner === 'mother' || owner === 'father';
}

function splitWords(heading: string): string[] {
  const spacedText = foldSearchText(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^a-z\d]+/g, ' ')
    // CampMinder's "F1P2" is the second parent of the first family.
    .replace(/\bf(\d) ?p(\d)/, 'parent $1$2 ')
    .replace(/\b(parent|guardian|mother|father|contact|child|camper|student)(?=[a-z]{3})/, '$1 ')
    .replace(/\b(primary|main|1st|first(?= parent| guardian))\b/, '1')
    .replace(/\b(secondary|second|2nd|other|additional)\b/, '2');
  return spacedText.match(/[a-z]+|\d+/g) ?? [];
}

function findKey<Key extends string>(patterns: Record<Key, RegExp>, texts: string[]): Key | undefined {
  return (Object.keys(patterns) as Key[]).find((key) => texts.some((text) => patterns[key].test(text)));
}

/** Any unknown word leaves `attribute` undefined, so "Emergency contact email" and "School name" mean nothing. */
export function parseHeading(heading: string): HeadingMeaning {
  const words = splitWords(heading);
  const digits = words.filter((word) => /\d/.test(word)).join('');
  const attributeText = words
    .filter((word) => !/\d/.test(word) && !FILLER_WORD.test(word) && !findKey(OWNER_PATTERNS, [word]))
    .join('');
  const owner = findKey(OWNER_PATTERNS, words);
  return {
    attribute: !attributeText && isGuardianOwner(owner) ? 'name' : findKey(ATTRIBUTE_PATTERNS, [attributeText]),
    owner,
    ordinal: digits ? Number(digits) : undefined,
  };
}

/** True for a contact type such as "Parent/Guardian", and false for "Emergency" or "Friend's mother". */
export function isGuardianContactType(contactType: string): boolean {
  const words = splitWords(contactType).filter((word) => !/^(\d+|legal|or|and)$/.test(word));
  return words.length > 0 && words.every((word) => isGuardianOwner(findKey(OWNER_PATTERNS, [word])));
}
