// A program of its own, because a test runner takes far longer to load the server than Node does.
import { openApplication } from '../src/application';
import { addTestIsland } from '../src/demo/demo';
import { addRegion } from '../src/geo/regions/add-region';
import { readSettings } from '../src/runtime/settings';

const [what = '', dataDir = ''] = process.argv.slice(2);
if (what === 'database') await (await openApplication(readSettings({ DATA_DIR: dataDir }))).close();
else if (what === 'island') await addTestIsland(dataDir);
else await addRegion(dataDir, what);
