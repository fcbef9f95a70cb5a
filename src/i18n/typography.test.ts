import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

const LOCALE_DIRECTORY = 'assets/locales/en';

test.each(readdirSync(LOCALE_DIRECTORY))(
  '%s has only typographic apostrophes',
  fileName => {
    const text = readFileSync(join(LOCALE_DIRECTORY, fileName), 'utf8');

    expect(text).not.toContain("'");
  },
);
