/** Runs the corpus tests on the directory given as the first argument. Further arguments go to Jest. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import { run as runJest } from 'jest';

const [corpusDirectory, ...jestArguments] = process.argv.slice(2);
if (!corpusDirectory || !existsSync(corpusDirectory)) {
  console.error(`corpusDirectory ${corpusDirectory} does not exist. Usage: npm run test:corpus -- <directory>`);
  process.exit(1);
}

Object.assign(process.env, { NODE_ENV: 'test', CORPUS_DIRECTORY: path.resolve(corpusDirectory) });
void runJest([...jestArguments, '--selectProjects', 'corpus']);
