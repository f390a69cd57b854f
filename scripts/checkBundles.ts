import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_500_000;
const NON_PRODUCTION_PATH_PATTERN = /^\/?(dev|tests|benchmarks)\//;

function assertProductionSources(
  bundleName: string,
  sourcePaths: string[],
  entryPath: string
): void {
  // Proves that the paths have the form that the pattern expects.
  if (!sourcePaths.includes(entryPath)) {
    throw new Error(`The sources of the ${bundleName} bundle do not include ${entryPath}`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    NON_PRODUCTION_PATH_PATTERN.test(sourcePath)
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle contains ${forbiddenPaths.join(', ')}`);
  }
}

function checkAppBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bytecode`);

  const bundlePath = path.join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertProductionSources(platform, sources, '/index.ts');

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bundle must be at most ${MAX_BYTECODE_BYTES} bytes, is ${byteCount}`
    );
  }
}

function checkFunctionsBundle(): void {
  const metafilePath = path.join(OUTPUT_DIRECTORY, 'functions-metafile.json');
  execSync(`npm run --silent build:functions -- --metafile=${metafilePath}`, { stdio: 'inherit' });
  const { inputs }: { inputs: object } = JSON.parse(readFileSync(metafilePath, 'utf8'));
  assertProductionSources('functions', Object.keys(inputs), 'functions/src/index.ts');
}

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(`expo export ${platformOptions} --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
});
PLATFORMS.forEach(checkAppBundle);
checkFunctionsBundle();
