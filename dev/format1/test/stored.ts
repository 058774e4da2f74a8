import { readFileSync } from 'node:fs';
import path from 'node:path';

export const storedPath = (...parts) => path.join(__dirname, '../stored', ...parts);

export const storedText = (name) => readFileSync(storedPath(name), 'utf8');

export const seen = JSON.parse(storedText('seen.json'));

/** Format 1 kept the name and the birth date as records of their own. */
export const isAboutChild = ({ kind }) => ['babyName', 'birthDate', 'child'].includes(kind);
