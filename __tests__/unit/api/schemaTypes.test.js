import openapi from '../../../server/openapi.json';
import { listSourceMatches } from '../../support/sourceFiles';

test('every API type that JSDoc names is a schema of the server', () => {
  const names = listSourceMatches(/Schemas\['([^']+)'\]/g);

  expect(names).toContain('Trace');
  expect(names.filter((name) => !openapi.components.schemas[name])).toEqual([]);
});
