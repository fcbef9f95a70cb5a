// Fails when assets/locales has a string that no source file uses.
import {readFileSync} from 'node:fs';

import ts from 'typescript';

import {englishStrings} from '@app/i18n/strings';

import {findUnusedKeys} from './unused-strings';

const {config} = ts.readConfigFile('tsconfig.json', path =>
  readFileSync(path, 'utf8'),
);
const {fileNames, options} = ts.parseJsonConfigFileContent(config, ts.sys, '.');
const program = ts.createProgram(fileNames, options);
const checker = program.getTypeChecker();

/** A template that is passed to `t` has the union of its possible keys as its type. */
function listStringValues(node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node)) {
    return [node.text];
  }
  const values: string[] = [];
  // A service cannot import `t`, so it reads `commonStrings.name` from the file.
  if (
    ts.isPropertyAccessExpression(node) &&
    ts.isIdentifier(node.expression) &&
    node.expression.text === 'commonStrings'
  ) {
    values.push(`common.${node.name.text}`);
  }
  if (ts.isTemplateExpression(node)) {
    const type = checker.getTypeAtLocation(node);
    for (const member of type.isUnion() ? type.types : [type]) {
      if (member.isStringLiteral()) {
        values.push(member.value);
      }
    }
  }
  node.forEachChild(child => {
    values.push(...listStringValues(child));
  });
  return values;
}

const usedKeys = new Set(
  fileNames.flatMap(name => listStringValues(program.getSourceFile(name)!)),
);
const unusedKeys = findUnusedKeys(englishStrings, usedKeys);
unusedKeys.forEach(key => console.error(`Unused string: ${key}`));
process.exitCode = unusedKeys.length > 0 ? 1 : 0;
