/** `position` counts characters from 1, as in the database's own errors. */
class ScriptFault extends Error {
  constructor(
    message: string,
    readonly position: number,
  ) {
    super(message);
  }
}

/** Comments, and the four kinds of quoted text, in which a semicolon ends no statement. */
const QUOTED =
  /--.*|\/\*[^]*?\*\/|\be'(?:[^'\\]|\\[^]|'')*'|'[^']*'|"[^"]*"|(\$(?:[a-z_]\w*)?\$)[^]*?\1/gi;
const BEGIN_OR_COMMIT = /(?<=^|;)\s*(?:begin|start\s+transaction|commit|end)\b[^;]*/gi;
const ROLLBACK = /(?<=^|;)\s*(?:rollback|abort)\b(?!\s+(?:work\s+|transaction\s+)?to\b)/i;
const AMBIGUOUS_DATE = /^'\s*\d\d?([/.-])\d\d?\1\d\d(\d\d)?\s*'$/;

const blank = (text: string): string => text.replace(/./gu, ' ');

/**
 * The script without its own `begin` and `commit`, which would keep the rows before a bad one.
 * Everything stays on its line.
 */
export function asOneTransaction(script: string): string {
  const fault = (message: string, index: number): ScriptFault =>
    new ScriptFault(message, [...script.slice(0, index)].length + 1);
  const bare = script.replace(QUOTED, (quoted: string, _tag: unknown, index: number) => {
    if (AMBIGUOUS_DATE.test(quoted)) throw fault(`Write the date ${quoted} as YYYY-MM-DD.`, index);
    return ' '.repeat(quoted.length);
  });
  const rollback = ROLLBACK.exec(bare);
  if (rollback) {
    const message = 'The file runs as one transaction, so it cannot roll back a part of itself.';
    throw fault(message, rollback.index + rollback[0].length);
  }
  let [kept, from] = ['', 0];
  for (const { index, 0: statement } of bare.matchAll(BEGIN_OR_COMMIT)) {
    const end = index + statement.length;
    kept += script.slice(from, index) + blank(script.slice(index, end));
    from = end;
  }
  return kept + script.slice(from);
}
