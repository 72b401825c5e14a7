import { randomUUID } from 'node:crypto';
import { HttpError } from '../http/errors.js';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

export const getStoragePath = (orgId, fileId) => `${orgId}/${fileId}`;

/** Encrypts `bytes` into the file store, and returns the new `storagePath`. */
export async function writeEncryptedFile(
  { parts, cipher },
  orgId,
  bytes,
  fileId = randomUUID(),
) {
  const storagePath = getStoragePath(orgId, fileId);
  try {
    await parts.files.write(storagePath, cipher.encrypt(bytes, storagePath));
  } catch (error) {
    throw DISK_FULL_CODES.includes(error.code)
      ? new HttpError(503, 'file_store_full')
      : error;
  }
  return storagePath;
}

export async function readEncryptedFile({ parts, cipher }, storagePath) {
  return cipher.decrypt(await parts.files.read(storagePath), storagePath);
}
