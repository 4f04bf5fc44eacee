import {prepareDatabase} from '../src/prepareDatabase.js';

if (!process.env.DATABASE_URL) {
  console.error('Invalid environment: DATABASE_URL is missing');
  process.exit(1);
}
await prepareDatabase(process.env.DATABASE_URL);
console.log('The database is up to date.');
