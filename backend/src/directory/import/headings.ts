import { foldName, type ImportField, importFieldSchema } from "@handtrail/domain";

// Written as they are compared: lower case, without accents, spaces or punctuation.
const PERSON = "(employee|staff|worker|person|personnel|associate|colleague|emp)";
const NUMBER = "(number|no|nr|num|id|code|ref)";
const EMAIL = "e?mail(address|adresse|adres)?";

/** The headings that HR systems give each field, the surest first. */
const HEADINGS: Record<ImportField, string[]> = {
  name: [
    `${PERSON}?fullname|${PERSON}name|nomcomplet|nombrecompleto|vollstandigername`,
    "names?|nom|nombre|nome|naam|namn|navn",
    "displayname|legalname",
    `${PERSON}|recipient|mitarbeiter`,
  ],
  firstName: [
    `${PERSON}?(first|given|fore)names?|vorname|prenom|voornaam|fornamn|fornavn`,
    "first|fname|(legal|preferred)firstname",
  ],
  lastName: [
    `${PERSON}?(last|family|sur)name|nachname|familienname|nomdefamille|apellidos?|cognome|achternaam|efternamn|etternavn`,
    "last|lname|(legal|preferred)lastname",
  ],
  staffNo: [
    `${PERSON}${NUMBER}|pers(onal)?(nummer|nr)|personeelsnummer|matricul[ae]|matricola`,
    `(payroll|badge)${NUMBER}`,
    // Not "No." or "#": those count the rows, and would match everyone to somebody else next time.
    "id",
  ],
  email: [
    `(work|business|company|office|primary)${EMAIL}|${EMAIL}work`,
    `${PERSON}?${EMAIL}|adressee?mail|courriel|correo(electronico)?|epost`,
  ],
  department: [
    "(department|dept)(name)?|abteilung|departement|departamento|dipartimento|reparto|afdeling|avdelning",
    "team|division|(business|org)?unit|service",
  ],
  desk: [
    `(desk|seat|workstation|cubicle)(${NUMBER}|location)?|arbeitsplatz|schreibtisch|werkplek`,
    `(room|office)${NUMBER}?|mailstop|raum|buro|platz|bureau|despacho`,
    "(office|work)?location",
  ],
  active: [`(is)?active|enabled|(${PERSON}|employment)?status|aktiv|actif|activo|statut`],
};

export interface Meaning {
  field: ImportField;
  /** 0 is the surest. */
  doubt: number;
}

const PATTERNS = importFieldSchema.options.flatMap((field) =>
  HEADINGS[field].map((words, doubt) => ({ field, doubt, pattern: new RegExp(`^(${words})$`) })),
);

export function meaningOf(heading: string): Meaning | undefined {
  const plain = foldName(heading.slice(0, 100))
    .replace(/\((required|optional)\)/, "")
    .replace("#", "no")
    .replace(/[^\p{L}\d]/gu, "");
  return PATTERNS.find(({ pattern }) => pattern.test(plain));
}
