/** Writes the audio in dev/public/demo-files. Run `npx tsx dev/demo/generateDemoFiles.ts`; it needs ffmpeg. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_FILES, type DemoFile } from './demoFiles';
import { synthesizeWav } from './synthesizeWav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../public/demo-files');

/** Low rates keep the repository small. */
const AUDIO_OPTIONS: Record<string, string[]> = {
    '.flac': ['-ar', '8000', '-compression_level', '12'],
    '.m4a': ['-b:a', '24k'],
    '.mp3': ['-b:a', '24k'],
};

function generateFile({ name, durationSeconds, coverShapes, tags }: DemoFile, seed: number): void {
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'starling-demo-'));
    const coverPath = path.join(temporaryDirectory, 'cover.svg');
    writeFileSync(
        coverPath,
        `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 100 100">${coverShapes}</svg>`,
    );
    const options = [
        ...['-y', '-loglevel', 'error', '-i', 'pipe:', '-i', coverPath, '-map', '0', '-map', '1'],
        ...['-c:v', 'png', '-disposition:v', 'attached_pic', ...(AUDIO_OPTIONS[path.extname(name)] ?? [])],
        ...Object.entries(tags).flatMap(([tagName, value]) => ['-metadata', `${tagName}=${value}`]),
    ];
    execFileSync('ffmpeg', [...options, path.join(OUTPUT_DIRECTORY, name)], {
        input: synthesizeWav(seed, durationSeconds),
    });
    rmSync(temporaryDirectory, { recursive: true });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
DEMO_FILES.forEach((file, index) => generateFile(file, 41 + index));
