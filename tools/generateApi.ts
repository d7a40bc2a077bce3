/** Writes server/openapi.json and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

async function generateApi(isCheck: boolean): Promise<void> {
  const schema = execFileSync('poetry', ['run', 'chaekgil', 'openapi'], {
    cwd: 'server',
    encoding: 'utf8',
  });
  const types = await openapiTypescript(JSON.parse(schema), { defaultNonNullable: false });
  const contentsByPath = {
    'server/openapi.json': schema,
    'src/api/schema.generated.ts': COMMENT_HEADER + astToString(types),
  };

  for (const [path, content] of Object.entries(contentsByPath)) {
    if (!isCheck) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale. Run npm run generate:api.`);
      process.exitCode = 1;
    }
  }
}

void generateApi(process.argv.includes('--check'));
