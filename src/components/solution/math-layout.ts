/** A piece of one line of maths: running text, a stacked fraction or a raised exponent. */
export type MathRun =
  | { kind: "text" | "exponent"; text: string }
  | { kind: "fraction"; numerator: string; denominator: string };

/** The slash of "5 km/h" or "→ m/s" belongs to a unit. */
const BEFORE_UNIT = /[\d⁰¹²³⁴-⁹→] $/;

/** Returns the far end of the operand that starts at `start`, or -1 when its brackets are unbalanced. */
function findOperandEnd(line: string, start: number, direction: 1 | -1): number {
  const [opening, closing] = direction === 1 ? "()" : ")(";
  let depth = 0;
  let index = start;
  for (; index >= 0 && index < line.length; index += direction) {
    const character = line.charAt(index);
    if (depth === 0 && (character === closing || " −±|;".includes(character))) break;
    if (character === opening) depth += 1;
    if (character === closing) depth -= 1;
  }
  return depth === 0 && index !== start ? index - direction : -1;
}

function removeBrackets(operand: string): string {
  return /^\((?:[^()]|\([^()]*\))*\)$/.test(operand) ? operand.slice(1, -1) : operand;
}

/** Splits after each space, so that a long line wraps between terms. */
function splitText(text: string): MathRun[] {
  return (text.match(/[^ ]+ *| +/g) ?? []).map((word) => ({ kind: "text", text: word }));
}

/** Splits the solver's notation, in which every compound operand of a slash is bracketed. */
function splitRuns(line: string): MathRun[] {
  const match = /\^(\((?:[^()]|\([^()]*\))*\)|[\d.,]+|\p{L})|\//u.exec(line);
  if (!match) return splitText(line);
  const afterMatch = match.index + match[0].length;
  if (match[1] !== undefined) {
    const exponent: MathRun = { kind: "exponent", text: removeBrackets(match[1]) };
    return [
      ...splitText(line.slice(0, match.index)),
      exponent,
      ...splitRuns(line.slice(afterMatch)),
    ];
  }

  const start = findOperandEnd(line, match.index - 1, -1);
  const end = findOperandEnd(line, afterMatch, 1);
  let before = line.slice(0, start);
  let after = line.slice(end + 1);
  if (start < 0 || end < 0 || BEFORE_UNIT.test(before)) {
    return [...splitText(line.slice(0, afterMatch)), ...splitRuns(line.slice(afterMatch))];
  }
  // A stacked fraction needs no brackets of its own, except under a root or an exponent.
  if (/(^|[ (])\($/.test(before) && /^\)($|[ )\p{Ll}])/u.test(after)) {
    before = before.slice(0, -1);
    after = after.slice(1);
  }
  const fraction: MathRun = {
    kind: "fraction",
    numerator: removeBrackets(line.slice(start, match.index)),
    denominator: removeBrackets(line.slice(afterMatch, end + 1)),
  };
  return [...splitText(before), fraction, ...splitRuns(after)];
}

/** Lays out `line`, or returns null where only running text is unambiguous or needed. */
export function layOutMath(line: string): MathRun[] | null {
  // In "x^(1/2)/3" the exponent is inside the numerator, which has no room for a second level.
  if (/\^(\([^)]*\)\S*|[^\s(]*)\//.test(line)) return null;
  const runs = splitRuns(line);
  return runs.some(({ kind }) => kind !== "text") ? runs : null;
}
