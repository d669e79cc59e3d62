import { z } from 'zod';
export const packedPieceSchema = z.looseObject({ version: z.literal(1) });
