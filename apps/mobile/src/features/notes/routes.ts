import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { NoteEditScreen, StageNoteEditScreen } from './note-edit-screens.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    NoteEdit: { issueId: string; noteId?: string };
    StageNoteEdit: { stageChangeId: string };
  }
}

export const noteRoutes: FeatureRoutes = {
  screens: {},
  editors: { NoteEdit: NoteEditScreen, StageNoteEdit: StageNoteEditScreen },
};
