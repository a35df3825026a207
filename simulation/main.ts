import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { Regions } from '../apps/server/src/geo/regions/regions';
import { HAS_VALHALLA } from '../apps/server/src/geo/valhalla/valhalla';
import { freshPostgresUrl } from '../apps/server/test/postgres';
import { preparedDatabase, preparedIsland, preparedRegion } from '../apps/server/test/prepared-data';
import { findOuting, type Outing } from './outing';
import { Random } from './random';
import { simulateRun } from './run';
import { Stage } from './stage';

/** Seeds share this many routes, since finding one with its side roads takes the router as long as a run. */
const OUTING_COUNT = 20;

function wholeNumber(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number, from 1.');
  return Number(text);
}

const { REAL_DATA_DIR } = process.env;
const options = program
  .name('npm run simulate --')
  .description('Drives whole convoys against the real server, and checks all that their phones show and say.')
  .option('--seed <number>', 'the first run’s seed', wholeNumber, 1)
  .option('--runs <number>', 'how many runs, each with the next seed', wholeNumber, 1)
  .option(
    '--region <file>',
    'an OpenStreetMap extract, in place of Test Island',
    REAL_DATA_DIR && join(REAL_DATA_DIR, 'regions/andorra.osm.pbf'),
  )
  .option('--timeline', 'print the timeline of a run that passes too')
  .parse()
  .opts<{ seed: number; runs: number; region?: string; timeline?: boolean }>();

const dataDir = await mkdtemp(join(tmpdir(), 'convoy-simulation-'));
const stage = new Stage({ DATA_DIR: dataDir, DATABASE_URL: await freshPostgresUrl() });
try {
  const regionDir = await (options.region ? preparedRegion(options.region) : preparedIsland());
  for (const dir of [regionDir, await preparedDatabase()]) await cp(dir, dataDir, { recursive: true });
  const [region] = await new Regions(dataDir).all();
  if (!region || !HAS_VALHALLA)
    throw new Error('The simulation needs the built-in router, which is not installed.');
  await stage.start();
  const { api } = await stage.account(0);
  const outings: Outing[] = [];
  const failedSeeds: number[] = [];
  let statementCount = 0;
  for (let seed = options.seed; seed < options.seed + options.runs; seed++) {
    const [index, random] = [seed % OUTING_COUNT, new Random(`run ${seed}`)];
    outings[index] ??= await findOuting(api, region.manifest.bounds, new Random(`outing ${index}`));
    // Phones put a random wait before each reconnect, and a seed must repeat that too.
    const jitter = random.for('jitter');
    Math.random = () => jitter.between(0, 1);
    const world = await simulateRun(stage, outings[index], random);
    const hasFailed = world.failures.length > 0;
    statementCount += world.statementCount;
    if (hasFailed) failedSeeds.push(seed);
    console.log(
      `Seed ${seed}: ${world.cars.length} cars for ${world.second} s, ${hasFailed ? `${world.failures.length} FALSE` : 'all true'}`,
    );
    if (hasFailed || options.timeline) console.log(world.timeline.join('\n'));
  }
  if (failedSeeds.length > 0) console.log(`Failed seeds: ${failedSeeds.join(', ')}`);
  console.log(
    `${options.runs} runs on ${region.name}, ${statementCount} statements checked, ${failedSeeds.length} runs failed`,
  );
  process.exitCode = failedSeeds.length > 0 ? 1 : 0;
} finally {
  await stage.stop();
  await rm(dataDir, { recursive: true, force: true });
}
