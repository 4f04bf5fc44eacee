import {createReadStream} from 'node:fs';
import {mkdir, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';

export function createDiskStore(directory) {
  const resolvePath = name => path.resolve(directory, name);

  async function getFileSize(name) {
    try {
      return (await stat(resolvePath(name))).size;
    } catch (error) {
      if (error.code === 'ENOENT') {
        return null;
      }
      throw error;
    }
  }

  return {
    getFileSize,

    async writeFile(name, {body}) {
      const filePath = resolvePath(name);
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(filePath, body, {flush: true});
    },

    async readFile(name, range) {
      const fileSize = await getFileSize(name);
      if (fileSize === null) {
        return null;
      }
      return {
        body: createReadStream(resolvePath(name), range),
        size: range ? range.end - range.start + 1 : fileSize,
      };
    },

    async deleteFiles(names) {
      await Promise.all(
        names.map(name => rm(resolvePath(name), {force: true})),
      );
    },
  };
}
