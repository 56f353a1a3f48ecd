import type { Reminder } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const reminderEntity: EntityDefinition<Reminder> = {
  columns: {
    id: 'text',
    patientId: 'text',
    kind: 'text',
    subjectId: 'text',
    text: 'text',
    dueAt: 'text',
    auto: 'boolean',
    done: 'boolean',
  },
};
