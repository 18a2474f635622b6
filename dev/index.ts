import { registerDevApp } from './register-dev-app';

registerDevApp();
