import type { JournalLinks } from '@tracker/client';

import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { JournalEditScreen } from './journal-edit-screen.tsx';
import { JournalScreen, LinkedJournalScreen } from './journal-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Journal: undefined;
    LinkedJournal: JournalLinks;
    /** The links are the defaults of a new entry. */
    JournalEdit: JournalLinks & { entryId?: string };
  }
}

export const journalRoutes: FeatureRoutes = {
  feature: 'journal',
  screens: { Journal: JournalScreen, LinkedJournal: LinkedJournalScreen },
  editors: { JournalEdit: JournalEditScreen },
};
