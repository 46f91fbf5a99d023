import path from 'node:path';
import ts from 'typescript';
import type { GameMasterTemplate } from '../../domain/src/gameMaster/index.ts';

const TEMPLATE_GROUPS = [
  'mega-evo-level-settings',
  'move-settings',
  'pokemon-extended-settings',
  'pokemon-settings',
  'singletons',
];

/** Returns the JSON value of which `type` is the literal type. */
function evaluateLiteralType(checker: ts.TypeChecker, type: ts.Type): unknown {
  if (type.isStringLiteral() || type.isNumberLiteral()) {
    return type.value;
  }
  if (type === checker.getTrueType() || type === checker.getFalseType()) {
    return type === checker.getTrueType();
  }
  if (checker.isTupleType(type)) {
    return checker
      .getTypeArguments(type as ts.TypeReference)
      .map(element => evaluateLiteralType(checker, element));
  }
  // The package declares an empty JSON object as `object`.
  if (type.flags === ts.TypeFlags.NonPrimitive) {
    return {};
  }
  if (type.flags !== ts.TypeFlags.Object && !type.isIntersection()) {
    throw new Error(`Expected a literal type, received ${checker.typeToString(type)}`);
  }
  return Object.fromEntries(
    type
      .getProperties()
      .map(property => [
        property.name,
        evaluateLiteralType(checker, checker.getTypeOfSymbol(property)),
      ]),
  );
}

/** Rebuilds GAME_MASTER.json templates from the declarations of pogo-masterfile-types. */
export function readTemplates(packageDirectory: string): GameMasterTemplate[] {
  const entryFiles = TEMPLATE_GROUPS.map(group =>
    path.join(packageDirectory, 'dist', group, 'entries', 'index.d.ts'),
  );
  const program = ts.createProgram(entryFiles, { strict: true, types: [], lib: ['lib.es5.d.ts'] });
  const checker = program.getTypeChecker();

  const templates = entryFiles.flatMap(entryFile => {
    const sourceFile = program.getSourceFile(entryFile);
    const moduleSymbol = sourceFile && checker.getSymbolAtLocation(sourceFile);
    if (!moduleSymbol) {
      throw new Error(`Cannot read the module ${entryFile}`);
    }
    return checker
      .getExportsOfModule(moduleSymbol)
      .map(symbol => checker.getDeclaredTypeOfSymbol(symbol))
      .filter(type => !type.isUnion() && type.getProperty('templateId'))
      .map(type => evaluateLiteralType(checker, type) as GameMasterTemplate);
  });
  // A union with one member resolves to that member, so a template can be exported twice.
  return [...new Map(templates.map(template => [template.templateId, template])).values()];
}
