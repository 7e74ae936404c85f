import { globSync, statSync } from 'node:fs';

const LIMIT_MB = 8;

for (const platform of ['ios', 'android']) {
  const [bundle] = globSync(`dist-phones/**/${platform}/*.hbc`);
  if (!bundle) throw new Error(`There is no ${platform} bundle`);
  const megabytes = statSync(bundle).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of ${LIMIT_MB}`);
  if (megabytes > LIMIT_MB) process.exitCode = 1;
}
