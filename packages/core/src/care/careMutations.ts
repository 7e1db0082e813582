import { defineMutation } from '../api/defineMutation';
import { careDetailsSchema, careFieldsSchema } from './careEvent';

export const careMutations = [
  defineMutation('careEvent.create', { fields: careFieldsSchema }),
  defineMutation('careEvent.update', { changes: careDetailsSchema.partial() }),
  defineMutation('careEvent.delete', {}),
] as const;
