// Writes server/openapi.json and lib/api/generated/. With --check, only fails if either is stale.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { generate } from 'orval';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'lib/api/generated';

function readDirectory(directory) {
  return readdirSync(directory)
    .map((name) => name + readFileSync(`${directory}/${name}`, 'utf8'))
    .join();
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
function writeLimits({ components, paths }, directory) {
  const schemas = {
    ...components.schemas,
    FileUpload: paths['/files'].post.requestBody.content['multipart/form-data'].schema,
  };
  const limits = Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [name, extractFieldLimits(schema)]),
  );
  writeFileSync(
    `${directory}/limits.ts`,
    `// Generated from ${OPENAPI_PATH}. Do not edit.\nexport const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
  );
}

async function writeClient(document, directory) {
  await generate({
    input: { target: JSON.parse(document) },
    output: {
      target: `${directory}/api.ts`,
      mode: 'tags',
      client: 'axios-functions',
      clean: true,
      override: { mutator: { path: 'lib/api/client.ts', name: 'sendRequest' } },
    },
  });
  writeLimits(JSON.parse(document), directory);
}

async function isClientCurrent(document) {
  // A sibling of OUTPUT_DIRECTORY, so that the relative imports are the same.
  const temporaryDirectory = mkdtempSync(`${OUTPUT_DIRECTORY}-`);
  try {
    await writeClient(document, temporaryDirectory);
    return readDirectory(temporaryDirectory) === readDirectory(OUTPUT_DIRECTORY);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

const pythonArguments = ['run', '--directory', 'server', 'python', '-m', 'crewlight.api.openapi'];
const document = execFileSync('uv', pythonArguments, { encoding: 'utf8' });

if (!process.argv.includes('--check')) {
  writeFileSync(OPENAPI_PATH, document);
  await writeClient(document, OUTPUT_DIRECTORY);
} else if (document !== readFileSync(OPENAPI_PATH, 'utf8') || !(await isClientCurrent(document))) {
  console.error(`${OPENAPI_PATH} or ${OUTPUT_DIRECTORY} is stale. Run \`npm run generate:api\`.`);
  process.exitCode = 1;
}
