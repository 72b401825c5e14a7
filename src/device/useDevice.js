import { useServices } from '../hooks/useServices';

/**
 * What the app needs from the platform. `native/` implements it for phones and
 * `web/device/` for browsers, and an entry point hands one of them to `App`.
 *
 * @typedef {object} Device
 * @property {Storage} storage
 * @property {SecureStore} secureStore
 * @property {Network} network
 * @property {Location} location
 * @property {Pickers} pickers
 * @property {Share} share
 * @property {Biometrics} biometrics
 * @property {Alerts} alerts
 * @property {(onLost: Function) => void} [claimStorage] Browser only. Takes the
 *   storage from other tabs, and calls `onLost` when one takes it back.
 * @property {Function} [asyncGcm] Browser only. The `gcm` of `@noble/ciphers` on
 *   WebCrypto, which decrypts saved data off the main thread.
 * @property {() => void} [reloadAfterChunkError] Browser only. Reloads the page
 *   if a part of the app has failed to download.
 * @property {(language: string) => void} [setPageLanguage] Browser only. Selects
 *   the screen reader's pronunciation.
 * @property {Function} DateTimeInput A component that takes `mode` (`date` or
 *   `time`), `value` (`YYYY-MM-DD`, `HH:mm` or null), `onChange(value)`,
 *   `label`, `displayText` and `textStyle`.
 * @property {Function} PdfView A component that fills its parent. It takes
 *   `bytes` (an ArrayBuffer), `page` (where it opens, from 1),
 *   `onPageChange(page, pageCount)` and `onError(error)`.
 * @property {Function} SignaturePad A component that fills its parent. It calls
 *   `onChange` with a PNG data URL, or null when empty. Its ref has `clear()`.
 */

/**
 * @typedef {object} Storage AsyncStorage's `getItem`, `setItem`,
 *   `removeItem`, `getAllKeys`, `getMany` and `removeMany`. It isn't encrypted.
 *
 * @typedef {object} SecureStore Strings under the platform's key protection.
 * @property {(key: string) => Promise<string|null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 *
 * @typedef {object} Network
 * @property {(listener: (isConnected: boolean) => void) => Function} subscribe
 *   Returns a function that unsubscribes.
 *
 * @typedef {'background'|'foreground'|'denied'} LocationPermission
 * @typedef {{lat: number, lng: number, accuracyM: number, mocked: boolean, at: string}} Fix
 *
 * @typedef {object} Location
 * @property {() => Promise<LocationPermission>} getPermission
 * @property {() => Promise<LocationPermission>} requestPermission
 * @property {() => Promise<void>} [openSettings] Absent in a browser.
 * @property {(onFix: (fix: Fix) => void) => Function} watchPosition Reports a
 *   current fix soon, then each new one, while the app is in the foreground.
 *   Returns a function that stops it.
 * @property {(options: {notice: {title: string, body: string}, onFix: Function, onError: Function}) => Function} [trackPosition]
 *   Like `watchPosition`, in the background too. It needs `background`
 *   permission, so a browser lacks it. Android shows `notice` while it runs.
 *
 * @typedef {{name: string, size: number, formPart: object}} PickedFile
 *   `formPart` is the value to append to a FormData.
 *
 * @typedef {object} Pickers Each resolves to null if the user cancels.
 * @property {(kind: 'document'|'spreadsheet') => Promise<PickedFile|null>} pickFile
 * @property {() => Promise<PickedFile|null>} pickPhoto
 * @property {() => Promise<PickedFile|null>} takePhoto
 *
 * @typedef {object} Share
 * @property {(file: {fileName: string, contentType: string, bytes: ArrayBuffer}) => Promise<void>} shareFile
 *   Opens the share sheet. In a browser it is a download.
 *
 * @typedef {object} Biometrics Neither function rejects.
 * @property {() => Promise<boolean>} isAvailable False in a browser.
 * @property {(promptText: string, cancelText?: string) => Promise<boolean>} authenticate
 *
 * @typedef {{id: string, at: string, title: string, body: string}} Alert
 *
 * @typedef {object} Alerts Local notifications. A browser shows none.
 * @property {() => Promise<'on'|'inexact'|'off'|'unsupported'>} getStatus
 * @property {() => Promise<void>} [openSettings] Absent in a browser.
 * @property {(group: string, alerts: Alert[], channelName?: string) => Promise<void>} replaceGroup
 *   Cancels the pending alerts of `group`, and schedules the future ones of `alerts`.
 */

/** @returns {Device} */
export const useDevice = () => useServices().device;
