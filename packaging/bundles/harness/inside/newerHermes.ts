// What the phone's Hermes has and 0.12 lacks. Add nothing here that a phone lacks too.

const OldRegExp = RegExp;
const TOKEN = /\\.|\[(?:\\.|[^\]])*\]|\(\?<(\w+)>|\((?!\?)/g;

/** Babel rewrites the named groups of a literal, but not of a pattern that is built from text. */
function WithNamedGroups(pattern: string | RegExp, flags?: string): RegExp {
  if (typeof pattern !== 'string' || !/\(\?<\w/.test(pattern)) {
    return new OldRegExp(pattern, flags);
  }
  const names: (string | undefined)[] = [undefined];
  const numbered = pattern.replace(TOKEN, (token, name?: string) =>
    token.startsWith('(') && names.push(name) ? '(' : token,
  );
  const expression = new OldRegExp(numbered, flags);
  expression.exec = text => {
    const match = OldRegExp.prototype.exec.call(expression, text);
    const groups = names.flatMap((name, at) =>
      name ? [[name, match?.[at]]] : [],
    );
    return (
      match && Object.assign(match, { groups: Object.fromEntries(groups) })
    );
  };
  return expression;
}
WithNamedGroups.prototype = OldRegExp.prototype;
Object.assign(globalThis, { RegExp: WithNamedGroups });

Object.assign(Promise, {
  allSettled: (all: unknown[]) =>
    Promise.all(
      all.map(each =>
        Promise.resolve(each).then(
          value => ({ status: 'fulfilled', value }),
          reason => ({ status: 'rejected', reason }),
        ),
      ),
    ),
});
