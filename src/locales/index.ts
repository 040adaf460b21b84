import { de } from './de';
import { en } from './en';
import { es } from './es';

export const translations = { en, de, es };
