// Writes a new PGlite database to the file named, so that no installed server has to run initdb.
import { writeFile } from 'node:fs/promises';

import { PGlite } from '@electric-sql/pglite';

const client = await PGlite.create();
const dump = await client.dumpDataDir('gzip');
await client.close();
await writeFile(process.argv[2], dump.stream());
