import account from './account';
import admin from './admin';
import assistant from './assistant';
import auth from './auth';
import billing from './billing';
import caseNotes from './caseNotes';
import clients from './clients';
import dataExport from './dataExport';
import documents from './documents';
import evv from './evv';
import forms from './forms';
import goals from './goals';
import home from './home';
import imports from './imports';
import incidents from './incidents';
import lock from './lock';
import schedule from './schedule';
import serviceLogs from './serviceLogs';
import settings from './settings';
import shifts from './shifts';
import tasks from './tasks';
import timesheets from './timesheets';
import tracking from './tracking';

export const areas = [
  account,
  admin,
  assistant,
  auth,
  billing,
  caseNotes,
  clients,
  dataExport,
  documents,
  evv,
  forms,
  goals,
  home,
  imports,
  incidents,
  lock,
  schedule,
  serviceLogs,
  settings,
  shifts,
  tasks,
  timesheets,
  tracking,
];
