import type { EntityName } from '../api/schema';
import { entities } from './entities';

/** Parents before children. */
export const ENTITY_NAMES = Object.keys(entities) as EntityName[];
