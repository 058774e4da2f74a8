import { mkdtempSync } from 'node:fs';
import path from 'node:path';

/** An empty folder that goes when the run ends. */
export const aTemporaryFolder = () => mkdtempSync(path.join(process.env.TEST_FOLDER, 'files-'));
