const MEBIBYTE = 1024 * 1024;

export const limits = {
  promptLength: 4000,
  narrativeLength: 50000,
  reasonLength: 1000,
  nameLength: 200,
  minPasswordLength: 10,
  maxPasswordLength: 200,
  uploadBytes: 20 * MEBIBYTE,
  documentsPerClient: 200,
  documentPages: 1000,
  imagePixels: 120000000,
  importRows: 20000,
  importBytes: 20 * MEBIBYTE,
  jsonBodyBytes: MEBIBYTE,
  defaultPageSize: 50,
  maxPageSize: 200,
  pingsPerRequest: 500,
  scheduleRangeDays: 366,
  signInFailures: 10,
  signInWindowMinutes: 15,
};
