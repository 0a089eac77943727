import { openSettings } from 'expo-linking';
import type { SystemSettings } from '../types';

export const systemSettings: SystemSettings = { openSettings };
