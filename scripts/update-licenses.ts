// Rewrites assets/licenses.json, which About shows. Run it after a change to
// the dependencies in package.json.
import {readFileSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import * as v from 'valibot';

import {dependencies} from '../package.json';

const OUTPUT_PATH = 'assets/licenses.json';
const ICON_PACKAGE_NAME = 'lucide-react-native';

const manifestSchema = v.object({license: v.string()});

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at a phone's width. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageNotice(name: string) {
  const directory = join('node_modules', name);
  const manifestText = readFileSync(join(directory, 'package.json'), 'utf8');
  const {license} = v.parse(manifestSchema, JSON.parse(manifestText));
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readLicenseText(join(directory, fileName))
    : `${name} is published under the ${license} licence: https://spdx.org/licenses/${license}.html`;
  return {name, license, text};
}

const notices = {
  artwork: [
    {
      name: 'Inter',
      license: 'OFL-1.1',
      text: readLicenseText('assets/fonts/LICENSE.txt'),
    },
    {...readPackageNotice(ICON_PACKAGE_NAME), name: 'Lucide'},
    {
      name: 'Token logos',
      license: 'MIT and CC0-1.0',
      text: readLicenseText('assets/tokens/LOGOS-LICENSE.txt'),
    },
  ],
  libraries: Object.keys(dependencies).map(readPackageNotice),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(
  `Wrote ${notices.libraries.length} library licences to ${OUTPUT_PATH}`,
);
