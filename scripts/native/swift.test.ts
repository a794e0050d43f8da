// Parses the widget extension. This finds syntax errors and contract drift, but no type errors.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { before, test } from 'node:test';

import { Language, Parser } from 'web-tree-sitter';

import { WIDGET_KINDS, WIDGET_STYLES } from '@/core/adapters/widgetHost/widgetTypes';

const SOURCE_DIRECTORY = 'targets/widgets';
const SWIFT_TYPES = { string: 'String', integer: 'Int', number: 'Double', boolean: 'Bool' };

const openApi = JSON.parse(fs.readFileSync('server/openapi.json', 'utf8'));
const { schemas } = openApi.components;
let parser;

before(async () => {
  await Parser.init();
  const grammarPath = require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm');
  parser = new Parser().setLanguage(await Language.load(grammarPath));
});

function parseFile(fileName) {
  return parser.parse(fs.readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8')).rootNode;
}

function getName(node) {
  return node.childForFieldName('name').text;
}

function listTypeDeclarations(fileName) {
  return parseFile(fileName).descendantsOfType('class_declaration');
}

function convertToSwiftType(schema) {
  if (schema.anyOf) {
    return `${convertToSwiftType(schema.anyOf.find(({ type }) => type !== 'null'))}?`;
  }
  if (schema.$ref) {
    const name = schema.$ref.split('/').at(-1);
    return schemas[name].enum ? 'String' : name;
  }
  return schema.items ? `[${convertToSwiftType(schema.items)}]` : SWIFT_TYPES[schema.type];
}

for (const fileName of fs.readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.swift'))) {
  test(`${fileName} has no syntax error`, () => {
    const root = parseFile(fileName);

    const lineNumbers = root.descendantsOfType('ERROR').map((node) => node.startPosition.row + 1);
    assert.equal(root.hasError, false, `Syntax error; line numbers: ${lineNumbers.join(', ')}`);
  });
}

test('each decoded field has the name and type that the OpenAPI file gives it', () => {
  const fields = listTypeDeclarations('ApiModels.swift').flatMap((declaration) =>
    declaration.descendantsOfType('property_declaration').map((property) => ({
      typeName: getName(declaration),
      fieldName: getName(property),
      fieldType: property.descendantsOfType('type_annotation')[0].lastChild.text,
    })),
  );

  assert.notEqual(fields.length, 0);
  for (const { typeName, fieldName, fieldType } of fields) {
    const schema = schemas[typeName]?.properties[fieldName];
    const expectedType = schema ? convertToSwiftType(schema) : 'no such field';
    assert.equal(fieldType, expectedType, `${typeName}.${fieldName}: the API has ${expectedType}`);
  }
});

test('the extension and the app name the same kinds and styles', () => {
  const casesByTypeName = Object.fromEntries(
    listTypeDeclarations('SharedStorage.swift').map((declaration) => [
      getName(declaration),
      declaration
        .descendantsOfType('enum_entry')
        .flatMap((entry) => entry.childrenForFieldName('name').map((name) => name.text)),
    ]),
  );

  assert.deepEqual(casesByTypeName.WidgetKind, WIDGET_KINDS);
  assert.deepEqual(casesByTypeName.WidgetStyle, WIDGET_STYLES);
});
