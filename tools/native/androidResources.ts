import path from 'node:path';
import { listCaptures } from './projectFiles';

/** `files` maps each path of the Android source set to its text, which is empty for an image. */
export function findAndroidResourceProblems(files: Record<string, string>): string[] {
  const definitions = Object.entries(files).flatMap(([filePath, text]) => {
    const { dir, name } = path.parse(filePath);
    const [type] = path.basename(dir).split('-');
    if (type !== 'values') return `${type}/${name}`;
    return [...text.matchAll(/<(\w+) name="([\w.]+)"/g)].map(([, tag, id]) => `${tag}/${id}`);
  });

  return Object.entries(files).flatMap(([filePath, text]) =>
    listCaptures(text, /(?:@|\bR\.)((?:color|drawable|mipmap|string|style|xml)[/.][\w.]+)/g)
      .map((reference) => reference.replace(/^(\w+)\./, '$1/'))
      // AppCompat's own resources start with "abc_".
      .filter((reference) => !definitions.includes(reference) && !reference.includes('/abc_'))
      .map((reference) => `${filePath} refers to the missing resource ${reference}`),
  );
}
