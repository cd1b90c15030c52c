import { existsSync, readdirSync } from 'node:fs';
import { Option, program } from 'commander';
import { clamp } from 'es-toolkit';
import { parseCountOption } from '../parseCountOption';
import { SEED_PIN, seedShop } from './seedShop';
import { PROFILE_NAMES, SHOP_PROFILES, type ProfileName } from './shopProfiles';

const SALES_PER_DAY = 30;

const { dataDir, dayCount, profile, ...counts } = program
  .name('npm run seed --')
  .description('Builds an Arabic shop through the real services, for demos and benchmarks.')
  .requiredOption('--data-dir <directory>', 'a new or empty directory')
  .addOption(new Option('--profile <name>', 'the kind of shop').choices(PROFILE_NAMES).default('grocery'))
  .option('--invoice-count <count>', 'number of sales', parseCountOption, 1000)
  .option('--item-count <count>', 'number of items', parseCountOption, 300)
  .option('--party-count <count>', 'number of customers and suppliers, at least 2', parseCountOption, 40)
  .option('--day-count <count>', 'days of trading up to today (default: 14 to 365, by invoice count)', parseCountOption)
  .parse()
  .opts<{
    dataDir: string;
    profile: ProfileName;
    invoiceCount: number;
    itemCount: number;
    partyCount: number;
    dayCount?: number;
  }>();

if (existsSync(dataDir) && readdirSync(dataDir).length > 0)
  program.error(`Directory is not empty: --data-dir=${dataDir}`);
if (counts.partyCount < 2) program.error(`A supplier and a customer are needed: --party-count=${counts.partyCount}`);

await seedShop({
  ...counts,
  dataDirectory: dataDir,
  profile: SHOP_PROFILES[profile],
  dayCount: dayCount ?? clamp(Math.ceil(counts.invoiceCount / SALES_PER_DAY), 14, 365),
});
console.log(`Seeded ${counts.invoiceCount} sales in ${dataDir}. Every user's PIN is ${SEED_PIN}.`);
