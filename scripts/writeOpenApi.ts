import { writeFileSync } from 'node:fs';
import { OPENAPI_PATH, openApiDocument } from '../cli/openApi/openApiDocument';

writeFileSync(OPENAPI_PATH, openApiDocument());
console.log(`Wrote ${OPENAPI_PATH}`);
