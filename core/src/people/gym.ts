import { typedLine } from './text';

export const GYM_ROLES = ['member', 'admin'] as const;
export const gymNameSchema = typedLine('A gym name', 60);
