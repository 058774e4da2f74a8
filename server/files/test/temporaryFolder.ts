import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = mkdtempSync(path.join(tmpdir(), 'plumlet-files-'));

afterAll(() => rmSync(root, { recursive: true }));

/** An empty folder that goes when the test file ends. */
export const aTemporaryFolder = () => mkdtempSync(root + path.sep);
