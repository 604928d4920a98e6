import fs from 'node:fs';
import path from 'node:path';
import { TAG_TYPES } from '../api/baseApi';
import {
  clinicianRoutes,
  memberRoutes,
  newMemberRoutes,
  signedOutRoutes,
} from './routes';

// Route names also reach `navigate` through lookup tables, so all PascalCase literals are checked.
const PASCAL_CASE_LITERAL = /(?<=')(?:[A-Z][a-z]+)+(?=')/g;

function listSourceFiles(directory) {
  const root = path.join(__dirname, '..', directory);
  return fs
    .readdirSync(root, { recursive: true })
    .filter(name => /\.jsx?$/.test(name) && !name.includes('.test.'))
    .map(name => path.join(root, name));
}

function listPascalCaseLiterals(filePath) {
  return fs.readFileSync(filePath, 'utf8').match(PASCAL_CASE_LITERAL) ?? [];
}

const sourceFiles = ['components', 'navigation', 'screens'].flatMap(
  listSourceFiles,
);
const routeNames = [
  ...signedOutRoutes,
  ...newMemberRoutes,
  ...memberRoutes,
  ...clinicianRoutes,
].map(route => route.name);

test('every navigation target is a registered route', () => {
  const knownNames = [...routeNames, ...TAG_TYPES];

  const unknownNames = sourceFiles
    .flatMap(listPascalCaseLiterals)
    .filter(name => !knownNames.includes(name));

  expect(unknownNames).toEqual([]);
});

test("a member's route names are unique", () => {
  const names = memberRoutes.map(route => route.name);

  expect(names).toEqual([...new Set(names)]);
});
