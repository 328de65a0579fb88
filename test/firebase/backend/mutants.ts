import ts from 'typescript';

const WIDER_GRANTS = {
  'allow get:': ['allow get, list:', 'allow get, update:', 'allow get, delete:'],
  'allow read:': ['allow read, create:', 'allow read, update:', 'allow read, delete:'],
};

const LOOSER_BOUNDS = {
  '>': (left, right) => `${left} >= ${right}`,
  '<': (left, right) => `${left} <= ${right}`,
  '>=': (left, right) => `${left} >= ${right} - 1`,
  '<=': (left, right) => `${left} <= ${right} + 1`,
};

const operatorOf = (node) => (ts.isBinaryExpression(node) ? node.operatorToken.getText() : null);

function conditionsIn(node) {
  if (ts.isParenthesizedExpression(node)) return conditionsIn(node.expression);
  if (ts.isConditionalExpression(node))
    return [node.condition, node.whenTrue, node.whenFalse].flatMap(conditionsIn);
  if (['&&', '||'].includes(operatorOf(node))) return [node.left, node.right].flatMap(conditionsIn);
  return [node];
}

const listsIn = (node) => (ts.isArrayLiteralExpression(node) ? [node] : node.getChildren().flatMap(listsIn));

function* weakenings(condition) {
  yield [condition, 'true'];
  const loosen = LOOSER_BOUNDS[operatorOf(condition)];
  if (loosen) yield [condition, loosen(condition.left.getText(), condition.right.getText())];
  // Two versions of a record can differ only in a field that records have.
  const extra = condition.getText().includes('affectedKeys') ? "'updatedAt'" : "'other'";
  for (const list of listsIn(condition)) {
    yield [list, `[${[...list.elements.map((element) => element.getText()), extra].join(', ')}]`];
  }
}

/** The rules with one change each: a condition made true, a bound moved, a list or a grant widened. */
export function* mutantsOf(rules) {
  const source = rules.replace(/\/\/.*/g, '');
  const mutant = (start, end, replacement) => ({
    line: source.slice(0, start).split('\n').length,
    change: `${source.slice(start, end)} → ${replacement}`.replace(/\s+/g, ' '),
    rules: source.slice(0, start) + replacement + source.slice(end),
  });

  for (const match of source.matchAll(/(?<=\breturn |: if )[^;]+/g)) {
    // Apart from `is`, a rules expression parses as JavaScript, and `in` has the same length.
    const file = ts.createSourceFile(
      'rule.js',
      match[0].replaceAll(' is ', ' in '),
      ts.ScriptTarget.Latest,
      true,
    );
    for (const condition of conditionsIn(file.statements[0].expression)) {
      for (const [node, replacement] of weakenings(condition)) {
        yield mutant(match.index + node.getStart(), match.index + node.end, replacement);
      }
    }
  }

  for (const [grant, widerGrants] of Object.entries(WIDER_GRANTS)) {
    for (const { index } of source.matchAll(grant)) {
      for (const wider of widerGrants) yield mutant(index, index + grant.length, wider);
    }
  }
}
