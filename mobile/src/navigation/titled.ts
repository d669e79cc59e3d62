import type { ParseKeys } from 'i18next';
import { i18n } from '@/lib/i18n';

/** The options of a screen whose header shows this text. */
export const titled = (key: ParseKeys) => ({ title: i18n.t(key) });
