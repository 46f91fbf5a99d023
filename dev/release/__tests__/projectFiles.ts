import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../../package.json';
import { THEMES } from '../../../src/theme/themes';

const resolvePath = relativePath => path.resolve(__dirname, '../../..', relativePath);

export const readText = relativePath => readFileSync(resolvePath(relativePath), 'utf8');
export const hasFile = relativePath => existsSync(resolvePath(relativePath));
export const listFiles = (relativePath, options) => readdirSync(resolvePath(relativePath), options);
export const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

export const LIBRARY_DIRECTORIES = Object.keys(packageJson.dependencies).map(
  name => `node_modules/${name}`,
);
export const FONT_FAMILIES = [
  ...new Set(Object.values(THEMES).flatMap(({ fonts }) => Object.values(fonts))),
];
