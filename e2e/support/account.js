const { execFileSync } = require('node:child_process');

const PYTHON_PATH = 'server/.venv/bin/python';
const READ_ENTRY_SCRIPT =
  'import sys, zipfile; sys.stdout.buffer.write(zipfile.ZipFile(sys.argv[1]).read(sys.argv[2]))';

/** Returns the rows of `json/<name>.json` in the export ZIP at `archivePath`. */
function readDataset(archivePath, name) {
  return JSON.parse(
    execFileSync(
      PYTHON_PATH,
      ['-c', READ_ENTRY_SCRIPT, archivePath, `json/${name}.json`],
      { maxBuffer: Infinity },
    ),
  );
}

/** Opens the confirmation sheet from the deletion screen and types the word. */
async function typeDeletionWord(page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page
    .getByRole('textbox', { name: 'Type DELETE to confirm' })
    .fill('DELETE');
}

module.exports = { readDataset, typeDeletionWord };
