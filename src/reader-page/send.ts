import { sendToApp } from '../sandbox-page/connect';
import type { FromPage } from './protocol';

export const send = sendToApp<FromPage>;
