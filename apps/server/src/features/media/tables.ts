import { boolean, index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    /** Null marks a photo for removal: nobody can read it, and its row stays only until its file is gone. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    isPublic: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)]
);
