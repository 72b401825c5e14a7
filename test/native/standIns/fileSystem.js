// The functions of react-native-fs that the app calls. Only files are stored.
import { phone } from './phone';

const listFilesUnder = path =>
  [...phone.files.keys()].filter(file => `${file}/`.startsWith(`${path}/`));

export const TemporaryDirectoryPath = '/cache/';

export const mkdir = async () => {};

export const exists = async path => listFilesUnder(path).length > 0;

export const readDir = async directory =>
  listFilesUnder(directory).map(path => ({ path }));

export const writeFile = async (path, content, encoding) =>
  phone.files.set(path, Buffer.from(content, encoding));

export const unlink = async path =>
  listFilesUnder(path).forEach(file => phone.files.delete(file));
