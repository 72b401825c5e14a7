import { registerApp } from './native/registerApp';

registerApp();
