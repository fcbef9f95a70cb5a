import {mkdirSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';
import {pathToFileURL} from 'node:url';

import {chromium} from '@playwright/test';

import {findChromium} from '../e2e/support/find-chromium';

const SCREENSHOT_DIRECTORY = resolve('screenshots');
const OUTPUT_DIRECTORY = join(SCREENSHOT_DIRECTORY, 'sheets');

const STYLE = `
  body { margin: 0; width: max-content; padding: 16px; background: #c9cfcc;
    display: grid; grid-template-columns: repeat(5, auto); gap: 16px; }
  figure { margin: 0; font: 14px/28px sans-serif; text-align: center; }
  img { display: block; border-radius: 12px; }`;

/** Groups a variant's screenshots by flow, which is the first word of a file name. */
function groupByFlow(variantName: string): Map<string, string[]> {
  const flows = new Map<string, string[]>();
  for (const fileName of readdirSync(join(SCREENSHOT_DIRECTORY, variantName))) {
    const stateName = basename(fileName, '.png');
    const flowName = stateName.replace(/-.*/, '');
    flows.set(flowName, [...(flows.get(flowName) ?? []), stateName]);
  }
  return flows;
}

function buildHtml(variantName: string, stateNames: string[]): string {
  const figures = stateNames.map(
    name =>
      `<figure><img src="../${variantName}/${name}.png"><figcaption>${name}</figcaption></figure>`,
  );
  return `<!doctype html><style>${STYLE}</style>${figures.join('')}`;
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
const variantNames = readdirSync(SCREENSHOT_DIRECTORY);
mkdirSync(OUTPUT_DIRECTORY);

const browser = await chromium.launch({executablePath: findChromium()});
const page = await browser.newPage();
for (const variantName of variantNames) {
  for (const [flowName, stateNames] of groupByFlow(variantName)) {
    const pathStem = join(OUTPUT_DIRECTORY, `${flowName}-${variantName}`);
    writeFileSync(`${pathStem}.html`, buildHtml(variantName, stateNames));
    await page.goto(pathToFileURL(`${pathStem}.html`).href);
    await page.locator('body').screenshot({path: `${pathStem}.png`});
  }
}
await browser.close();
console.log(`Contact sheets are in ${OUTPUT_DIRECTORY}`);
