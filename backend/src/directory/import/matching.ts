import { type Employee, foldName } from "@handtrail/domain";
import { stripNumberFormat } from "./cells";
import { forEachSharing, groupsOf, type KeyOf, type Meeting, Pairing } from "./pairing";
import type { Person } from "./people";

const byName: KeyOf = ({ name }) => foldName(name) || name;
const byDepartment: KeyOf = ({ name, department = "" }) => foldName(`${name}\n${department}`);
const byDesk: KeyOf = (one) => `${byDepartment(one)}\n${foldName(one.desk ?? "")}`;
const getUnformattedStaffNo = ({ staffNo }: Person | Employee): string =>
  stripNumberFormat(staffNo ?? "");
/** A spreadsheet may drop a staff number's leading zeros or add thousands separators. */
const byBareNumber: KeyOf = (person) =>
  getUnformattedStaffNo(person)
    .toLowerCase()
    .replace(/^0+(?=.)/, "");

const isOneToOne = ({ people, employees }: Meeting): boolean =>
  people.length === 1 && employees.length === 1;
const hasOnlyName = ({ staffNo, email }: Person): boolean => !staffNo && !email;

/** Two rows that the next import could not tell apart. People with numbers may share a mailbox. */
async function markRepeats(people: Person[]): Promise<void> {
  const sound = people.filter(({ fault }) => !fault);
  const mark = async (
    keyOf: (person: Person) => ReturnType<KeyOf>,
    cause: (line: number) => string,
    excused?: (person: Person) => unknown,
  ): Promise<void> =>
    forEachSharing((await groupsOf(sound, keyOf)).values(), ([first, ...repeats]) => {
      for (const repeat of repeats)
        if (!excused?.(first) || !excused(repeat)) repeat.fault ??= cause(first.line);
    });
  const remedy = "Remove one, or give each a staff number.";
  await mark(
    ({ staffNo }) => staffNo,
    (line) => `Row ${line} has the same staff number.`,
  );
  await mark(
    ({ email }) => email,
    (line) => `Row ${line} has the same email. ${remedy}`,
    ({ staffNo }) => staffNo,
  );
  await mark(
    (person) => hasOnlyName(person) && byDesk(person),
    (line) => `Nothing tells this person from the one in row ${line}. ${remedy}`,
  );
}

async function pairByNumber(pairing: Pairing, directory: Employee[]): Promise<void> {
  const mailboxes = await groupsOf(directory, ({ email }) => email);
  await pairing.meet(
    ({ staffNo }) => staffNo,
    ({ people: [person], employees: [employee] }) => {
      pairing.pair(person, employee);
      const other = person.email !== employee.email && mailboxes.get(person.email ?? "")?.[0];
      if (other && byName(person) !== byName(employee))
        pairing.doubt(
          [person],
          `The staff number belongs to ${employee.name}, but the email to ${other.name}. Correct one of them.`,
        );
    },
  );
  await pairing.meet(byBareNumber, (meeting) => {
    const [[person], [employee]] = [meeting.people, meeting.employees];
    const agrees = byName(person) === byName(employee) || person.email === employee.email;
    if (!isOneToOne(meeting) || !agrees)
      return pairing.doubt(
        meeting.people,
        `${employee.name} has the staff number ${employee.staffNo}. If this is the same person, write it exactly so; if not, list them both.`,
      );
    pairing.pair(person, employee);
    const restoresLeadingZeros =
      getUnformattedStaffNo(person).length > getUnformattedStaffNo(employee).length;
    if (!restoresLeadingZeros) person.staffNo = employee.staffNo;
  });
}

async function pairByEmail(pairing: Pairing): Promise<void> {
  await pairing.meet(
    (one) => one.email && `${one.email} ${byName(one)}`,
    (meeting) => isOneToOne(meeting) && pairing.pair(meeting.people[0], meeting.employees[0]),
  );
  await pairing.meet(
    ({ email }) => email,
    (meeting) => {
      const [[person], [employee]] = [meeting.people, meeting.employees];
      if (!isOneToOne(meeting))
        pairing.doubt(
          meeting.people.filter(({ staffNo }) => !staffNo),
          "Several employees have this email. Add the staff number.",
        );
      // Another name under another number is a newcomer who was given a leaver's address.
      else if (!person.staffNo || !employee.staffNo) pairing.pair(person, employee);
    },
  );
}

/** What a row has to go by. A namesake who has another value for it is somebody else. */
const IDENTIFIERS = [["staffNo", "email"], ["staffNo"], ["email"], []] as const;

async function pairByName(pairing: Pairing): Promise<void> {
  for (const keyOf of [byDesk, byDepartment, byName]) {
    const settle = (meeting: Meeting): void => {
      const [[person], [employee]] = [meeting.people, meeting.employees];
      // A namesake elsewhere in the company is the same person only if nothing else could say so.
      const isLikely =
        keyOf !== byName || hasOnlyName(person) || !person.department || !employee.department;
      if (isOneToOne(meeting) && isLikely) pairing.pair(person, employee);
      else if (keyOf === byName)
        pairing.doubt(
          meeting.people.filter(hasOnlyName),
          "Several people have this name. Add a staff number or an email to say who is meant.",
        );
    };
    for (const held of IDENTIFIERS) {
      const holdsJust: KeyOf = (one) =>
        IDENTIFIERS.find((fields) => fields.every((field) => one[field])) === held && keyOf(one);
      await pairing.meet(
        holdsJust,
        settle,
        (one) => !held.some((field) => one[field]) && keyOf(one),
      );
    }
  }
}

/** Finds each row's employee: by staff number, then email, then name. A doubt is the row's fault. */
export async function matchPeople(people: Person[], directory: Employee[]): Promise<Pairing> {
  await markRepeats(people);
  const pairing = new Pairing(people, directory);
  await pairByNumber(pairing, directory);
  await pairByEmail(pairing);
  await pairByName(pairing);
  return pairing;
}
