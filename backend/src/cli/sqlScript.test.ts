import { expect, it } from 'vitest';
import { asOneTransaction } from './sqlScript';

it("drops a file's own begin and commit, and keeps every line where it was", () => {
  const script = "-- Leeds 🏋\nBEGIN;\nselect '🏋';\ncommit work;\nselect 2; end";
  expect(asOneTransaction(script).replace(/ +/g, ' ')).toBe(" \n ;\nselect '🏋';\n ;\nselect 2; ");
});

it.each([
  "insert into athletes (name) values ('O''Neil; commit;'), (e'\\'; commit;')",
  'do $body$ begin perform 1; end $body$; select "a;end"',
  'select 1 /* ; commit; */; select case when true then 1\nend -- ; rollback',
  'savepoint a; rollback to a; select 1',
  "select '2027-03-04', '9:10'",
])('leaves %s as it is', (script) => {
  expect(asOneTransaction(script)).toBe(script);
});

it.each([
  ['select 1; rollback; select 2', 'cannot roll back a part'],
  ["select '04/03/2027'", "Write the date '04/03/2027' as YYYY-MM-DD."],
  ["select '4.3.27'", "Write the date '4.3.27' as YYYY-MM-DD."],
])('refuses %s', (script, reason) => {
  expect(() => asOneTransaction(script)).toThrow(reason);
});
