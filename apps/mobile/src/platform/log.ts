import { PhoneLog, systemClock } from '@convoy/client';
import { storage } from './storage';

export const log = new PhoneLog(storage, systemClock);
