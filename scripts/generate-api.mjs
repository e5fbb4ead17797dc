// Writes the OpenAPI file and the app's types, enums and limits. `--check` fails when they are stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const LIMIT_KEYWORDS = [
  'exclusiveMinimum',
  'maxItems',
  'maxLength',
  'maximum',
  'minItems',
  'minLength',
  'minimum',
  'pattern',
];

/** Maps each value of `object` with `transform`, and omits the empty results. */
const collectValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, transform(value)])
      .filter(([, result]) => Object.keys(result).length > 0),
  );

const getPropertyLimits = (property) => {
  // A nullable property has its limits in one of the `anyOf` variants.
  const keywords = [property, ...(property.anyOf ?? [])].flatMap(Object.entries);
  return Object.fromEntries(keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
};

const buildContract = ({ components: { schemas }, 'x-limits': constants }) => ({
  constants,
  enums: collectValues(schemas, (schema) => schema.enum ?? []),
  limits: collectValues(schemas, (schema) =>
    collectValues(schema.properties ?? {}, getPropertyLimits),
  ),
});

const formatJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const openapi = JSON.parse(
  execFileSync('server/.venv/bin/python', ['server/scripts/export_openapi.py']),
);
const contentByPath = {
  'server/openapi.json': formatJson(openapi),
  'src/domain/apiContract.json': formatJson(buildContract(openapi)),
  'src/api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypes(openapi)),
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!options.check) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale: run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
