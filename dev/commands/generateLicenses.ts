// Collects the licences of the fonts and of the app's direct dependencies for the Credits screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

const FONT_LICENSE_DIRECTORY = 'src/assets/licenses';
const HORIZONTAL_RULE = /^-{10,}\r?$/gm;

/** Joins the lines of each paragraph, so that the text wraps to the width of a phone. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(HORIZONTAL_RULE, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

const fontLicenses = readdirSync(FONT_LICENSE_DIRECTORY).map(fileName => ({
  name: fileName.replace('.txt', ''),
  identifier: 'OFL-1.1',
  text: readLicenseText(`${FONT_LICENSE_DIRECTORY}/${fileName}`),
}));

const packageLicenses = Object.keys(dependencies).map(name => {
  const directory = `node_modules/${name}`;
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e(\.|$)/i.test(candidate));
  return {
    name,
    identifier: JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')).license,
    text: fileName ? readLicenseText(`${directory}/${fileName}`) : '',
  };
});

writeFileSync(
  'src/features/settings/licenses.generated.json',
  `${JSON.stringify([...fontLicenses, ...packageLicenses], null, 1)}\n`,
);
