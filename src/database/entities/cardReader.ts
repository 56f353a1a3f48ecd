import type { CardReader } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const cardReaderEntity: EntityDefinition<CardReader> = {
  columns: {
    id: 'text',
    serial: 'text',
    status: 'text',
    lastSeenAt: 'text',
  },
};
