// Writes server/openapi.json and lib/api/generated/. With --check, fails if either was stale.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { generate } from 'orval';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'lib/api/generated';

function readOutputs() {
  const paths = readdirSync(OUTPUT_DIRECTORY).map((name) => `${OUTPUT_DIRECTORY}/${name}`);
  return [OPENAPI_PATH, ...paths].map((path) => readFileSync(path, 'utf8')).join();
}

function extractFieldLimits({ properties = {} }) {
  const entries = Object.entries(properties).flatMap(([name, property]) => {
    const constraints = Object.assign({}, property, ...(property.anyOf ?? []));
    const min = constraints.minLength ?? constraints.minItems ?? constraints.minimum;
    const max = constraints.maxLength ?? constraints.maxItems ?? constraints.maximum;
    return min === undefined && max === undefined ? [] : [[name, { min, max }]];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Forms read their bounds from this file, so the server declares each bound once. */
function writeLimits({ components, paths }) {
  const schemas = {
    ...components.schemas,
    FileUpload: paths['/files'].post.requestBody.content['multipart/form-data'].schema,
  };
  const limits = Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [name, extractFieldLimits(schema)]),
  );
  writeFileSync(
    `${OUTPUT_DIRECTORY}/limits.ts`,
    `// Generated from ${OPENAPI_PATH}. Do not edit.\nexport const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const previousOutputs = process.argv.includes('--check') ? readOutputs() : undefined;

const pythonArguments = ['run', '--directory', 'server', 'python', '-m', 'crewlight.api.openapi'];
const document = execFileSync('uv', pythonArguments, { encoding: 'utf8' });
writeFileSync(OPENAPI_PATH, document);
await generate({
  input: OPENAPI_PATH,
  output: {
    target: `${OUTPUT_DIRECTORY}/api.ts`,
    mode: 'tags',
    client: 'axios-functions',
    clean: true,
    override: { mutator: { path: 'lib/api/client.ts', name: 'sendRequest' } },
  },
});
writeLimits(JSON.parse(document));

if (previousOutputs !== undefined && previousOutputs !== readOutputs()) {
  console.error(`${OPENAPI_PATH} or ${OUTPUT_DIRECTORY} was stale. Commit the regenerated files.`);
  process.exit(1);
}
