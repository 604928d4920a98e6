import fs from 'node:fs';
import path from 'node:path';
import openApi from '../../server/openapi.json';

const SCHEMA_NAME_PATTERN = /(?<=components\['schemas'\]\[')\w+/g;

const referencedNames = fs
  .readdirSync(__dirname)
  .filter(name => /^\w+\.js$/.test(name))
  .map(name => fs.readFileSync(path.join(__dirname, name), 'utf8'))
  .flatMap(source => source.match(SCHEMA_NAME_PATTERN) ?? []);

test.each([...new Set(referencedNames)])(
  'the schema %s, which JSDoc refers to, is in openapi.json',
  name => {
    expect(Object.keys(openApi.components.schemas)).toContain(name);
  },
);
