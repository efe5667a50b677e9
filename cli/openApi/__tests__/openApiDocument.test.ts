import { readFileSync } from 'node:fs';
import { OPENAPI_PATH, openApiDocument } from '../openApiDocument';

const { paths, components } = JSON.parse(openApiDocument());

it('is what docs/openapi.json holds (run `npm run openapi` if not)', () => {
  expect(JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'))).toEqual(JSON.parse(openApiDocument()));
});

it('defines every schema that it refers to', () => {
  const referredTo = [...openApiDocument().matchAll(/"\$ref": "(.+)"/g)].map(([, target]) => target);
  const defined = Object.keys(components.schemas).map((name) => `#/components/schemas/${name}`);
  expect(new Set(referredTo)).toEqual(new Set(defined));
});

it('requires only four calls', () => {
  const required = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, call]) =>
      call['x-optional-addition'] ? [] : `${method} ${path}`,
    ),
  );
  expect(required).toEqual(['get /reference', 'post /incidents', 'get /incidents', 'get /incidents/{id}']);
});

it('marks every field of the reference as either required or an addition', () => {
  const { properties, required } = components.schemas.Reference;
  expect(Object.keys(properties).filter((name) => !properties[name]['x-optional-addition'])).toEqual(
    required,
  );
});
