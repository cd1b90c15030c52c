import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findToolingSources } from './findToolingSources';

type PhonePlatform = 'android' | 'ios';

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const modulesDirectory = path.join(projectDirectory, 'node_modules');

function buildBundle(platform: PhonePlatform, bundlePath: string, sourceMapPath: string): void {
  execFileSync(
    process.execPath,
    [
      path.join(modulesDirectory, 'react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in Gradle and Xcode builds, where Hermes optimizes the unminified source.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { cwd: path.join(projectDirectory, 'app'), stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function verifySources(sourceMapPath: string): void {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexedSourceMap;
  const sources = sections.flatMap((section) => section.map.sources);
  const toolingSources = findToolingSources(sources.map((source) => path.relative(projectDirectory, source)));
  if (toolingSources.length > 0)
    throw new Error(`Bundle contains tooling: sourceMapPath=${sourceMapPath}, sources=${toolingSources.join(', ')}`);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) throw new Error(`hermesc is not available: platform=${process.platform}`);
  execFileSync(
    path.join(modulesDirectory, 'hermes-compiler/hermesc', executable),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(1)} MB`;
}

for (const platform of ['android', 'ios'] as const) {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath, sourceMapPath);
  verifySources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${platform}: ${formatFileSize(bundlePath)} JavaScript, ${formatFileSize(bytecodePath)} Hermes bytecode`);
}
