import path from 'node:path';
import { limits } from '../../../rules/limits.js';

export const PDF_TYPE = 'application/pdf';

const extensionsByType = {
  [PDF_TYPE]: ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/heic': ['.heic', '.heif'],
  'image/heif': ['.heif', '.heic'],
  'image/webp': ['.webp'],
  'image/avif': ['.avif'],
  'image/gif': ['.gif'],
  'image/tiff': ['.tif', '.tiff'],
};

export const isSupportedType = mimeType => mimeType in extensionsByType;

/**
 * Returns `name` without path separators and control characters, within the length
 * limit, and ending in an extension of `mimeType`.
 */
export function toSafeFileName(name, mimeType) {
  const extensions = extensionsByType[mimeType];
  const baseName = name
    .replace(/^[./\\]*[/\\]/, '')
    .replace(/[/\\]/g, '-')
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .trim()
    .normalize('NFC');
  const parsed = path.posix.parse(baseName);
  const [stem, extension] = extensions.includes(parsed.ext.toLowerCase())
    ? [parsed.name, parsed.ext]
    : [baseName || 'document', extensions[0]];
  const maxStemLength = limits.nameLength - extension.length;
  return stem.slice(0, maxStemLength).toWellFormed() + extension;
}
