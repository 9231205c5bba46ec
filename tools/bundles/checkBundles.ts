import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { exportPhoneBundles } from './exportPhoneBundles';

const DEVELOPMENT_MODULE = /^\/(dev|test|tools|e2e|src\/.*__tests__)\//;

// The source map of a bytecode bundle omits JSON modules, so a leaked fixture would go unnoticed.
for (const { platform, bundlePath } of exportPhoneBundles(['ios', 'android'], ['--no-bytecode'])) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map((source) => source.replaceAll('\\', '/'));
  const leakedPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath));

  assert.ok(modulePaths.includes('/src/App.tsx'), `The ${platform} bundle lacks /src/App.tsx`);
  assert.deepEqual(leakedPaths, [], `The ${platform} bundle holds development modules`);
  console.log(`The ${platform} bundle has ${modulePaths.length} modules, none for development.`);
}
