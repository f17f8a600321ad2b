import type { EmployeeInput, LocationInput } from "@handtrail/domain";

// Everybody here is invented.

export const LOGINS = {
  clerk: { name: "Priya Nair", email: "clerk@example.com", about: "mailroom clerk" },
  associate: { name: "Tom Okafor", email: "associate@example.com", about: "store associate" },
  dock: { name: "Marek Wiśniewski", email: "dock@example.com", about: "dock worker" },
  depot: {
    name: "Sian Pritchard",
    email: "depot@example.com",
    about: "dock worker at the next site",
  },
  admin: { name: "Helen Brandt", email: "admin@example.com", about: "admin, all modules" },
  oneModule: {
    name: "Owen Tate",
    email: "one-module@example.com",
    about: "admin, Internal Ops only",
  },
  noModules: { name: "Nadia Karim", email: "no-modules@example.com", about: "admin, no modules" },
};

const DEPARTMENTS = {
  Finance: ["Amara Osei", "James Whitlock", "Sofia Marín", "Chen Wei", "Anna Lindqvist"],
  Design: ["Zoë Hartley", "Mateo Rossi", "Yuki Tanaka", "Fatima El-Sayed"],
  Engineering: ["Lars Østergaard", "Grace Adeyemi", "David Cohen", "Ravi Menon", "Chloé Dubois"],
  Legal: ["Margaret O'Neill", "David Cohen", "Isabel Carvalho"],
  Buying: ["Noah Fischer", "Leila Haddad", "Callum Reid", "Marta Kowalczyk"],
};

export const EMPLOYEES: EmployeeInput[] = Object.entries(DEPARTMENTS).flatMap(
  ([department, names], floor) =>
    names.map((name, seat) => {
      const staffNo = `0${floor + 1}${seat + 10}`;
      return {
        name,
        department,
        staffNo,
        desk: `${floor + 1}.${seat * 3 + 10}`,
        email: `staff${staffNo}@example.com`,
      };
    }),
);

const SIZE_BY_SHELF = ["S", "M", "L"] as const;

export const BINS: LocationInput[] = ["A", "B", "COLD", "MAIL"].flatMap((zone) =>
  SIZE_BY_SHELF.flatMap((size, shelf) =>
    ["1", "2", "3"].map((bin) => ({
      zone,
      shelf: String(shelf + 1),
      bin,
      size,
      chilled: zone === "COLD",
    })),
  ),
);

export const CUSTOMERS = [
  "Hannah Price",
  "Idris Bello",
  "Megan Doyle",
  "Luca Ferraro",
  "Aisha Rahman",
  "Peter Novak",
  "Ellie Shaw",
  "Kwame Mensah",
  "Rosa Jiménez",
  "Oliver Grant",
  "Mei Lin",
  "Sam Whitaker",
  "Freya Moss",
  "Tariq Aziz",
  "Bethan Rees",
  "Jonas Keller",
];
