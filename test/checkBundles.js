// Builds the release bundle of each phone platform, compiles it with Hermes,
// and checks that it holds only code that belongs on a phone.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'bench', 'server', 'web'];

const hermesCompiler = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const runProgram = (program, args) =>
  execFileSync(program, args, { stdio: 'inherit' });

function findForbiddenSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const files = sources.map(source => path.relative('.', source));
  if (!files.includes('App.jsx')) {
    throw new Error(`${sourceMapPath} doesn't list App.jsx as a source.`);
  }
  return files.filter(file =>
    FORBIDDEN_DIRECTORIES.includes(file.split(path.sep)[0]),
  );
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runProgram(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const forbiddenSources = findForbiddenSources(`${bundlePath}.map`);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle includes ${forbiddenSources.join(', ')}.`,
    );
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(hermesCompiler, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('android');
checkBundle('ios');
