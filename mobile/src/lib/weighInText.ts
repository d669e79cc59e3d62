import { poundsOf } from '@erg/core/weight/weight';
import { i18n } from './i18n';

export const kgText = (kg: number) => i18n.t('weighIn.kg', { figure: kg.toFixed(1) });
export const poundsText = (kg: number) => i18n.t('weighIn.lb', { figure: poundsOf(kg).toFixed(1) });

export const jpegUriOf = (base64: string) => `data:image/jpeg;base64,${base64}`;
