import fc from "fast-check";
import { expect, test } from "vitest";
import { MOST_MATCHES, RecipientIndex, recipientIndexOf } from "../src/services/recipientIndex";

const person = (name, fields = {}) => ({
  id: name,
  name,
  department: "Finance",
  active: true,
  archived: false,
  ...fields,
});
const staff = [
  ...["Zoë Müller", "Łukasz Sørensen", "Siobhán O’Brien-Li", "王小明", "Ann Reed", "Anna Reid"].map(
    (name) => person(name),
  ),
  person("Joanna Finch", { department: "Legal" }),
  person("Ann Gone", { active: false }),
];
const found = (query, recent?, among = staff) =>
  recipientIndexOf(among)
    .find(query, recent)
    .map(({ name }) => name);

test.for([
  ["muller zoe", "Zoë Müller"],
  ["MUELLER, Z.", "Zoë Müller"],
  ["lukasz sorensen", "Łukasz Sørensen"],
  ["obrien", "Siobhán O’Brien-Li"],
  ["o'brien", "Siobhán O’Brien-Li"],
  ["li siob", "Siobhán O’Brien-Li"],
  ["小明", "王小明"],
  ["reid", "Anna Reid"],
  ["legal", "Joanna Finch"],
  ["fin", "Joanna Finch"],
])("%s finds %s first", ([query, name]) => {
  expect(found(query)[0]).toBe(name);
});

test("leavers, and names that are two slips away, are not offered", () => {
  expect([found("gone"), found("mxllxr")]).toEqual([[], []]);
});

test("recent recipients come first, but never above a truer match", () => {
  expect(found("ann", ["Anna Reid"])).toEqual(["Anna Reid", "Ann Reed"]);
  expect(found("", ["Zoë Müller"]).slice(0, 2)).toEqual(["Zoë Müller", "Ann Reed"]);
  expect(found("reed", ["Anna Reid"])).toEqual(["Ann Reed", "Anna Reid"]);
});

test("a search made while the index is being built sees everybody", () => {
  const crowd = [...Array.from({ length: 2000 }, (_, i) => person(`Pat ${i}`)), person("Last One")];
  expect(found("last", [], crowd)).toEqual(["Last One"]);
  expect(found("pat", [], crowd)).toHaveLength(MOST_MATCHES);
});

test("any one slip anywhere in a name is forgiven", () => {
  const slips = fc.property(
    fc.stringMatching(/^[a-z]{5,12}$/),
    fc.nat(),
    fc.stringMatching(/^[a-z]$/),
    (name, place, letter) => {
      const at = place % name.length;
      const [head, own, next, tail] = [
        name.slice(0, at),
        name[at],
        name.charAt(at + 1),
        name.slice(at + 2),
      ];
      const index = new RecipientIndex([person(`Kim ${name}`)]);
      for (const middle of [letter + next, next, letter + own + next, next + own])
        expect(index.find(`${head}${middle}${tail} kim`)).toHaveLength(1);
    },
  );
  fc.assert(slips, { seed: 7, numRuns: 300 });
});

test("employees who share the matched word are in alphabetical order", () => {
  const employees = ["John Young", "John Adams", "John Mills"].map((name) => person(name));
  expect(found("john", [], employees)).toEqual(["John Adams", "John Mills", "John Young"]);
});
