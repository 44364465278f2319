import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { computeFileHash, computeHash, readYamlFile } from './files';
import type { Issue } from './issues';

/** `recorded` is any file that the generators did not write. They never change or delete one. */
type FileStatus = 'missing' | 'recorded' | 'stale' | 'current';

/** A media file and its WebVTT file, which are generated together from one input. */
export interface MediaTarget {
  mediaName: string;
  webVttName?: string;
  inputHash: string;
}

export interface GeneratedMedia {
  media: Buffer;
  webVtt: string;
}

const MANIFEST_NAME = 'generated.json';

const manifestSchema = z.record(
  z.string().regex(/^[a-z0-9][a-z0-9.-]*$/),
  z.strictObject({ inputHash: z.string(), sha256: z.string() }),
);

/** A directory of media files, with the manifest that tells generated files from recordings. */
export class MediaDirectory {
  private constructor(
    /** Relative to the content directory. */
    readonly directory: string,
    readonly path: string,
    private readonly manifest: z.infer<typeof manifestSchema>,
  ) {}

  /** Returns undefined after appending the defects of an invalid manifest to `issues`. */
  static open(
    contentDirectory: string,
    directory: string,
    issues: Issue[],
  ): MediaDirectory | undefined {
    const file = `${directory}/${MANIFEST_NAME}`;
    const manifest = existsSync(join(contentDirectory, file))
      ? readYamlFile(contentDirectory, file, manifestSchema, issues)
      : {};
    return manifest && new MediaDirectory(directory, join(contentDirectory, directory), manifest);
  }

  hasFile(name: string): boolean {
    return existsSync(join(this.path, name));
  }

  isGenerated(name: string): boolean {
    return (
      this.hasFile(name) && this.manifest[name]?.sha256 === computeFileHash(join(this.path, name))
    );
  }

  getStatus(name: string, inputHash: string): FileStatus {
    if (!this.hasFile(name)) return 'missing';
    if (!this.isGenerated(name)) return 'recorded';
    return this.manifest[name].inputHash === inputHash ? 'current' : 'stale';
  }

  isRecorded(name: string): boolean {
    return this.hasFile(name) && !this.isGenerated(name);
  }

  /** Stops generating a target: deletes its generated files, and keeps any recording. */
  releaseTarget({ mediaName, webVttName }: Omit<MediaTarget, 'inputHash'>): void {
    this.removeGeneratedFiles((name) => name === mediaName || name === webVttName);
  }

  /** Calls `generate` and stores its result if the target is missing or stale; returns whether so. */
  async updateTarget(
    { mediaName, webVttName, inputHash }: MediaTarget,
    generate: () => Promise<GeneratedMedia>,
  ): Promise<boolean> {
    const names = webVttName ? [mediaName, webVttName] : [mediaName];
    const statuses = names.map((name) => this.getStatus(name, inputHash));
    if (!statuses.includes('missing') && !statuses.includes('stale')) return false;
    const { media, webVtt } = await generate();
    this.writeGeneratedFile(mediaName, inputHash, media);
    if (webVttName) this.writeGeneratedFile(webVttName, inputHash, webVtt);
    return true;
  }

  /** Removes the manifest entries that `predicate` selects, and their files unless recorded. */
  removeGeneratedFiles(predicate: (name: string) => boolean): void {
    for (const name of Object.keys(this.manifest).filter(predicate)) {
      if (this.isGenerated(name)) rmSync(join(this.path, name));
      delete this.manifest[name];
      this.saveManifest();
    }
  }

  private writeGeneratedFile(name: string, inputHash: string, data: string | Buffer): void {
    if (this.isRecorded(name)) return;
    // In this order an interruption leaves the file missing, instead of looking like a recording.
    rmSync(join(this.path, name), { force: true });
    this.manifest[name] = { inputHash, sha256: computeHash(data) };
    this.saveManifest();
    writeFileSync(join(this.path, name), data);
  }

  private saveManifest(): void {
    const names = Object.keys(this.manifest).sort();
    const sorted = Object.fromEntries(names.map((name) => [name, this.manifest[name]]));
    writeFileSync(join(this.path, MANIFEST_NAME), `${JSON.stringify(sorted, null, 2)}\n`);
  }
}
