const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { preProcessFile } = require('typescript');

const ROOT = path.join(__dirname, '../..');
const ENDINGS = ['.ts', '.tsx', '.js', '/index.ts', '/index.tsx'];

/** The project's own file that an import names. Undefined for a package or an asset. */
function resolve(importer, specifier) {
  let base;
  if (specifier.startsWith('.')) base = path.join(path.dirname(importer), specifier);
  if (specifier.startsWith('@plumlet/')) base = path.join(ROOT, specifier.replace('@plumlet/', ''));
  return base && ENDINGS.map((ending) => base + ending).find(existsSync);
}

const importsIn = (file, text) =>
  preProcessFile(text, true, true)
    .importedFiles.map(({ fileName, pos }) => ({ target: resolve(file, fileName), position: pos }))
    .filter(({ target }) => target);

const importsByFile = new Map();

function importsOf(file) {
  if (!importsByFile.has(file))
    importsByFile.set(file, importsIn(file, readFileSync(file, 'utf8')));
  return importsByFile.get(file);
}

/** The shortest chain of imports from one file to another, or null. */
function findChain(from, to) {
  // Looping over a Map also visits what is added meanwhile, so this searches breadth first.
  const chains = new Map([[from, [from]]]);
  for (const [file, chain] of chains) {
    if (file === to) return chain;
    for (const { target } of importsOf(file)) {
      if (!chains.has(target)) chains.set(target, [...chain, target]);
    }
  }
  return null;
}

/** An ESLint rule. Unlike `import/no-cycle`, it also follows imports of types. */
module.exports = {
  meta: { type: 'problem', messages: { cycle: 'This import leads back here: {{chain}}.' } },
  create: (context) => ({
    Program() {
      const { filename, sourceCode } = context;
      // An editor lints text that is newer than the cache.
      importsByFile.set(filename, importsIn(filename, sourceCode.text));
      for (const { target, position } of importsOf(filename)) {
        const chain = findChain(target, filename);
        if (!chain) continue;
        context.report({
          loc: sourceCode.getLocFromIndex(position),
          messageId: 'cycle',
          data: { chain: chain.map((file) => path.relative(ROOT, file)).join(' → ') },
        });
      }
    },
  }),
};
