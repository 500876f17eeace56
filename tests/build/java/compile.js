import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const jdkVersion = Number(/\d+/.exec(spawnSync('javac', ['-version']).stdout ?? '')?.[0]);

/** The reason to skip a test that needs a JDK, or false. */
export const skip = !(jdkVersion >= 17) && 'no JDK 17 or later; run npm run test:tools';

/** Compiles the files `sources` into the folder `classes`, with a file of stand-ins from here. */
export function compile(classes, standInsName, sources) {
  const text = readFileSync(path.join(import.meta.dirname, standInsName), 'utf8');
  mkdirSync(classes, { recursive: true });
  const standIns = text
    .split(/^(?=package )/m)
    .slice(1)
    .map((source) => {
      const [, name] = /^(?:public |final )*(?:class|interface|record) (\w+)/m.exec(source);
      const file = path.join(classes, `${name}.java`);
      writeFileSync(file, source);
      return file;
    });
  execFileSync('javac', ['-d', classes, ...standIns, ...sources]);
}
